name: Pyrargyrite
aliases: [Dark ruby silver, Dark red silver ore, Ruby silver]
summary: Deep red silver antimony sulfide
description: >-
  It seems gunmetal black until a light behind it reveals a glow like port wine. The name means fire
  silver, and it made fortunes in the mines of Mexico and the Harz.
colours: [red, black, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2.5
hardness_max: 2.5
composition: Ag₃SbS₃
streak: red
lustres: [adamantine, metallic]
transparencies: [translucent, opaque]
specific_gravity_min: 5.8
specific_gravity_max: 5.85
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: avoid
toxicity_rating: toxic
toxicity_note: >-
  It contains antimony and often some arsenic. Keep it enclosed, away from children, and wash after
  handling.
properties: >-
  Miners greeted its blood-red smear on a pick as the sign of a rich vein.
care_tips: >-
  Daylight gradually puts out the red for good. Wrap its box in black paper and save the torch for
  special occasions.
origins: [Mexico, Germany, Peru, Bolivia, Spain]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: proustite
    distinction: >-
      Proustite is a lighter, more transparent scarlet.
  - slug: cuprite
    distinction: >-
      Cuprite forms cubes and octahedra among green copper minerals.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#6C1220", "#2A2429"]
