name: Barytocalcite
aliases: []
summary: Barium calcium carbonate
description: >-
  A rarity from the lead mines of Alston Moor in Cumbria, where it lines cavities with slim, grooved
  prisms. Two other minerals, alstonite and paralstonite, have exactly the same formula.
colours: [white, colourless, yellow, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 4
hardness_max: 4
composition: BaCa(CO₃)₂
streak: white
lustres: [vitreous, resinous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.64
specific_gravity_max: 3.71
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  Stomach acid releases its barium, which is poisonous. Raise no dust, wash your hands and keep it
  from children and pets.
properties: >-
  A specimen from Blagill mine, where it was first found, is a must for collectors of British
  minerals.
care_tips: >-
  The little prisms cleave at a touch, so leave them dry and covered. Keep any old mine label with
  the piece.
origins: [United Kingdom, Russia, Sweden]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: witherite
    distinction: Witherite is heavier and forms six-sided pyramids or rounded masses.
  - slug: calcite
    distinction: Calcite is softer and about a quarter lighter.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#F1EAD6", "#CDBF9B"]
