name: Polychrome jasper
aliases: [Desert jasper, Royal Savannah jasper]
summary: Many-coloured Madagascan jasper
description: >-
  Terracotta, cream, mauve and teal flow into one another like wet paint. Prospectors came across it
  in Madagascar in the 2000s while hunting for more ocean jasper.
colours: [multicolour, red, brown, grey]
chakra_tags: [root, sacral]
intention_tags: [energy, creativity, grounding]
zodiac_signs: [aries, leo]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with iron oxides
streak: white
lustres: [waxy, vitreous, dull]
transparencies: [opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.91
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its sunset colours are linked with the element of fire, and with getting a stalled plan moving.
care_tips: >-
  Tall carved flames are top-heavy and chip when they topple. A dab of museum wax will anchor one.
origins: [Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: mookaite
    distinction: >-
      Mookaite comes in bolder blocks of mustard and burgundy, without blue-grey.
  - slug: ocean-jasper
    distinction: >-
      Ocean jasper is covered in small orbs and often has crystal pockets.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#C2623F", "#6F9498"]
