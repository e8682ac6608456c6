name: Calcite
aliases:
  - Calcspar
  - Dogtooth spar
  - Dogtooth calcite
  - Nailhead spar
  - Stellar beam calcite
  - White calcite
summary: Calcium carbonate
description: >-
  The stuff of limestone, marble and stalactites takes hundreds of crystal shapes, from dog's teeth
  to nail heads. Whatever the outside looks like, it always breaks into the same leaning blocks.
colours: [white, colourless, yellow, orange]
chakra_tags: [crown]
intention_tags: [clarity, energy]
zodiac_signs: [cancer]
hardness_min: 3
hardness_max: 3
composition: CaCO₃
streak: white
lustres: [vitreous, pearly, waxy]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 2.71
specific_gravity_max: 2.71
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Tradition treats it as a clearer of stale moods, with each colour given a job of its own.
care_tips: >-
  Vinegar, lemon and bathroom sprays etch it on contact. A brief rinse in plain water is all it
  should get.
origins: [Mexico, United States, China, Iceland, United Kingdom]
ethical_notes: ""
ethical_sources: []
treatments: [Dipped in acid for a glossy surface, Dyed]
imitations: []
similar_crystals:
  - slug: clear-quartz
    distinction: Quartz scratches glass, whereas a steel pin easily scratches calcite.
  - slug: fluorite
    distinction: Fluorite forms cubes, cleaves into octahedra and never doubles an image.
  - slug: dolomite
    distinction: Dolomite often has curved faces and fizzes in acid only when powdered.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#F7EFD9", "#E3C383"]
