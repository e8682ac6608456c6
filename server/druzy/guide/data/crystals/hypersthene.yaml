name: Hypersthene
aliases: [Velvet labradorite, Ferroan enstatite]
summary: Dark pyroxene with a silvery sheen
description: >-
  Bands of silver or coppery light glide over this near-black stone, like velvet brushed the wrong
  way. Mineralogists have retired the name and now count it as iron-rich enstatite.
colours: [black, grey, brown, silver]
chakra_tags: [root, third_eye]
intention_tags: [calm, clarity, grounding]
zodiac_signs: [sagittarius, libra]
hardness_min: 5.5
hardness_max: 6
composition: (Mg,Fe)₂Si₂O₆
streak: grey
lustres: [vitreous, silky, metallic]
transparencies: [opaque]
specific_gravity_min: 3.4
specific_gravity_max: 3.9
crystal_system: orthorhombic
magnetism: weak
variety_of: Enstatite
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Lore calls it a thinker's stone, to be turned over in the hand until an answer arrives by itself.
care_tips: >-
  Fine scratches blur the sheen, so keep it apart from quartz and wipe it with a spectacle cloth.
origins: [Canada, United States, Norway]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: bronzite
    distinction: Bronzite is browner, with golden flecks rather than silvery bands.
  - slug: sheen-obsidian
    distinction: Sheen obsidian is much lighter and chips like glass.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#221F24", "#8C8794"]
