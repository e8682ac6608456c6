name: Bournonite
aliases: [Cogwheel ore, Endellionite]
summary: Lead copper antimony sulfide
description: >-
  Its steel-grey crystals twin again and again into discs with notched rims, so miners called it
  cogwheel ore. Cornwall's Herodsfoot mine produced the legendary specimens in the nineteenth
  century.
colours: [grey, silver, black]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2.5
hardness_max: 3
composition: PbCuSbS₃
streak: grey
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 5.7
specific_gravity_max: 5.9
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  It contains both lead and antimony. Touch it as little as you can, wash afterwards and keep it out
  of children's hands.
properties: >-
  The more complete and mirror-bright the cogwheel, the more a collector will pay.
care_tips: >-
  Fingerprints etch into the shine over time, so wear gloves and mind the brittle teeth.
origins: [United Kingdom, China, Bolivia, Peru, France]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: galena
    distinction: Galena is heavier and breaks into perfect cubes.
  - slug: tetrahedrite
    distinction: Tetrahedrite grows as triangular pyramids, never notched wheels.
artwork:
  shape: cluster
  pattern: striped
  colours: ["#8E9298", "#3D4045"]
