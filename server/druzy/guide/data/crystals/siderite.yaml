name: Siderite
aliases: [Chalybite, Spathic iron]
summary: Iron carbonate
description: >-
  Tan to chocolate rhombs, often curved like saddles or flattened into discs. As clay ironstone it
  fed Britain's early furnaces, and its nodules sometimes split to reveal fossil ferns.
colours: [brown, yellow, grey]
chakra_tags: [root]
intention_tags: [grounding]
zodiac_signs: []
hardness_min: 3.5
hardness_max: 4.5
composition: FeCO₃
streak: white
lustres: [vitreous, pearly, silky]
transparencies: [translucent, opaque]
specific_gravity_min: 3.96
specific_gravity_max: 3.96
crystal_system: trigonal
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Little lore attaches to it beyond the steadiness credited to iron; collectors like its bronze
  blades on clear quartz.
care_tips: >-
  Damp air gradually gives it a dull brown skin of rust, so choose a dry cabinet and never try acid
  on it.
origins: [Portugal, Canada, Brazil, France, United Kingdom]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: dolomite
    distinction: Dolomite has the same curved rhombs but is paler and much lighter.
  - slug: sphalerite
    distinction: >-
      Sphalerite has a brighter, resinous shine and never forms curved rhombs.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#A67B43", "#5E4023"]
