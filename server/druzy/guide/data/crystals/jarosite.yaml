name: Jarosite
aliases: []
summary: Potassium iron sulfate
description: >-
  This mustard-coloured crust forms where pyrite rots in acid water. When the Opportunity rover
  found it on Mars in 2004, it was strong evidence that the planet had once been wet.
colours: [yellow, brown]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2.5
hardness_max: 3.5
composition: KFe₃(SO₄)₂(OH)₆
streak: yellow
lustres: [vitreous, resinous, dull]
transparencies: [translucent, opaque]
specific_gravity_min: 2.9
specific_gravity_max: 3.3
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It can carry lead or arsenic and turns water acidic. Avoid the powder and wash your hands.
properties: >-
  Space enthusiasts keep it for the Martian connection, while mineral collectors hunt for its rare
  amber crystals.
care_tips: >-
  Store it dry in plastic with the label outside, since traces of acid eat through paper and card.
origins: [Spain, United States, Mexico, Greece, Chile]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: limonite
    distinction: Limonite is browner in streak and lacks jarosite's tiny glinting crystals.
  - slug: carnotite
    distinction: Carnotite is a brighter canary yellow and sets off a Geiger counter.
artwork:
  shape: cluster
  pattern: speckled
  colours: ["#C9962B", "#6E4519"]
