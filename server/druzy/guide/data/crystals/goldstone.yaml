name: Goldstone
aliases: [Aventurine glass, Gold sandstone, Monk's gold, Red goldstone, Brown goldstone]
summary: Man-made glass with copper glitter
description: >-
  Molten glass is starved of oxygen until the copper in it crystallises into countless tiny mirrors.
  Venetian glassmakers were producing it in the 1600s and guarded the recipe closely.
colours: [brown, orange, gold]
chakra_tags: [sacral, solar_plexus]
intention_tags: [confidence, abundance]
zodiac_signs: [sagittarius]
hardness_min: 5.5
hardness_max: 6
composition: Glass with copper crystals
streak: white
lustres: [vitreous]
transparencies: [opaque, translucent]
specific_gravity_min: 2.5
specific_gravity_max: 2.8
crystal_system: amorphous
magnetism: none
variety_of: ""
is_man_made: true
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A story credits it to monks who spilt copper into their glass, so it stands for ambition and happy
  accidents.
care_tips: >-
  It washes easily, but a chip leaves a sharp edge, and keys in the same pocket will scuff it.
origins: [China, Italy]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: sunstone
    distinction: >-
      Sunstone's glitter is patchy and flashes at certain angles; goldstone sparkles evenly from all
      sides.
  - slug: red-aventurine
    distinction: Red aventurine is grainy, with a far fainter shimmer.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#A9521F", "#FFC577"]
