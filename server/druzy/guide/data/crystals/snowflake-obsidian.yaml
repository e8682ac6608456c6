name: Snowflake obsidian
aliases: [Flowering obsidian]
summary: Volcanic glass with pale spherules
description: >-
  Here you can see glass caught in the act of crystallising. Each grey-white flake is a burst of
  cristobalite needles that spread through the black lava while it was still hot.
colours: [black, white, grey]
chakra_tags: [root]
intention_tags: [calm, grounding, protection]
zodiac_signs: [virgo, capricorn]
hardness_min: 5
hardness_max: 5.5
composition: Volcanic glass with cristobalite (SiO₂) spherules
streak: white
lustres: [vitreous]
transparencies: [opaque]
specific_gravity_min: 2.33
specific_gravity_max: 2.5
crystal_system: amorphous
magnetism: none
variety_of: Obsidian
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Light scattered through darkness makes it a popular emblem of balance, and of finding some good in
  a bad spell.
care_tips: >-
  The flakes are slightly porous and go dingy with handling; mild soap freshens them. It chips on
  tiled floors.
origins: [United States, Mexico]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: indigo-gabbro
    distinction: Indigo gabbro is heavier and grainy, with irregular lilac-grey patches.
  - slug: pinolite
    distinction: Pinolite has long white crystals like pine nuts, and a knife scratches it easily.
  - slug: dalmatian-jasper
    distinction: Dalmatian jasper reverses the scheme, with black spots on cream.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#18181B", "#D5D6D8"]
