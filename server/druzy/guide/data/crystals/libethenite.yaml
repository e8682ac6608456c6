name: Libethenite
aliases: []
summary: Dark green copper phosphate
description: >-
  Small, bottle-green crystals shaped almost like octahedra sparkle on weathered copper ore. It is
  named after Libethen, the old German name of Ľubietová in Slovakia.
colours: [green, black]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 4
hardness_max: 4
composition: Cu₂(PO₄)(OH)
streak: green
lustres: [vitreous, greasy]
transparencies: [translucent]
specific_gravity_min: 3.6
specific_gravity_max: 4
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It is rich in copper, so avoid raising dust and rinse your fingers after touching it.
properties: >-
  Folklore passed it by, but the unusually large crystals from Zambia's Copperbelt are collectors'
  classics.
care_tips: >-
  A hand lens and a strong lamp show it best. Give it a lid against dust, since cloth snags on the
  crystals.
origins: [Zambia, Slovakia, Portugal, DR Congo]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: olivenite
    distinction: >-
      Olivenite is more often needle-like and brownish; it holds arsenic, so treat a doubtful piece
      as toxic.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#22573A", "#0F2B1E"]
