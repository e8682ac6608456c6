name: Cobaltite
aliases: [Cobalt glance, Cobaltine]
summary: Cobalt arsenic sulfide
description: >-
  It copies pyrite's shapes in silver with a blush of pink. Cobalt takes its name from the kobold, a
  goblin that German miners blamed for ores that gave poisonous fumes instead of metal.
colours: [silver, grey, pink]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5.5
hardness_max: 5.5
composition: CoAsS
streak: black
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 6.26
specific_gravity_max: 6.33
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  Arsenic makes up nearly half of it, and any pink crust is an arsenate. Do not heat or hammer it;
  wash your hands and shut it away from children.
properties: >-
  Sharp, bright crystals from Tunaberg and Håkansboda in Sweden have been sought after for two
  centuries.
care_tips: >-
  Check it now and then for a pink bloom, which means that its box is too damp.
origins: [Sweden, Canada, Morocco, Norway, Australia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: pyrite
    distinction: Pyrite is yellower and lighter, and weathers rusty instead of pink.
  - slug: arsenopyrite
    distinction: Arsenopyrite forms grooved wedges and has no rosy tint.
artwork:
  shape: cubes
  pattern: plain
  colours: ["#C4B8BC", "#77696F"]
