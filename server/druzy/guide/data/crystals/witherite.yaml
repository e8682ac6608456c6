name: Witherite
aliases: []
summary: Barium carbonate
description: >-
  Surprisingly heavy, off-white crystals that twin in threes to mimic six-sided pyramids. Northern
  England long supplied the world, and the mineral was once used as rat poison.
colours: [white, grey, colourless, yellow]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 3
hardness_max: 3.5
composition: BaCO₃
streak: white
lustres: [vitreous, resinous]
transparencies: [translucent, transparent]
specific_gravity_min: 4.29
specific_gravity_max: 4.3
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  Unlike barite it dissolves in stomach acid, releasing poisonous barium. Avoid all dust, wash your
  hands and store it locked away from children and pets.
properties: >-
  Collectors seek it for its link with William Withering, the physician who studied it, and with
  closed Pennine mines.
care_tips: >-
  Label it clearly so that nobody takes it for calcite, and never test it with acid or by taste.
origins: [United Kingdom, United States, Canada]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: aragonite
    distinction: Aragonite twins in the same way but has only two-thirds of the weight.
  - slug: barite
    distinction: Barite is just as heavy but forms flat tablets and blades.
artwork:
  shape: cluster
  pattern: cloudy
  colours: ["#EEEADB", "#C4BFA8"]
