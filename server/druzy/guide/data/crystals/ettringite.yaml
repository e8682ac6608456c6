name: Ettringite
aliases: []
summary: Hydrated calcium aluminium sulfate
description: >-
  Nearly half the weight of these lemon-yellow prisms is water. Showy crystals come from the
  Kalahari manganese mines, but microscopic ones form in every batch of setting cement.
colours: [yellow, colourless, white]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2
hardness_max: 2.5
composition: Ca₆Al₂(SO₄)₃(OH)₁₂·26H₂O
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 1.77
specific_gravity_max: 1.8
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: caution
toxicity_note: >-
  Its dust is alkaline and can irritate eyes and skin. Rinse your hands after touching chalky
  pieces.
properties: >-
  Folklore has passed it by, but a sharp, bright yellow crystal is a must for any Kalahari
  collection.
care_tips: >-
  Warm display lamps drive out its water and leave it chalky. An airtight box in a cool room keeps
  it glassy.
origins: [South Africa, Germany]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: sulfur
    distinction: >-
      Sulfur forms pointed, resinous crystals with a faint match-like smell, not six-sided prisms.
artwork:
  shape: column
  pattern: plain
  colours: ["#F2DC3A", "#FBF2A6"]
