name: Anhydrite
aliases: [Angel wing anhydrite, Karstenite]
summary: Calcium sulfate
description: >-
  This is gypsum without the water, as its name says. It lies in thick beds where seas dried up,
  splits in three directions at right angles, and occasionally grows as lilac-blue fans.
colours: [white, grey, blue, purple]
chakra_tags: [throat]
intention_tags: [calm]
zodiac_signs: [cancer, pisces]
hardness_min: 3
hardness_max: 3.5
composition: CaSO₄
streak: white
lustres: [vitreous, pearly, greasy]
transparencies: [transparent, translucent]
specific_gravity_min: 2.9
specific_gravity_max: 2.98
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its wing-shaped sprays are treated in modern lore as tokens of acceptance and letting go.
care_tips: >-
  Store it with a sachet of silica gel, for in damp conditions it takes up water, swells and dulls.
origins: [Mexico, Peru, Switzerland, Germany]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: gypsum
    distinction: Gypsum yields to a fingernail; anhydrite resists and is heavier.
  - slug: celestite
    distinction: Celestite weighs a third more and does not break into right-angled blocks.
artwork:
  shape: blade
  pattern: plain
  colours: ["#B4C3E3", "#ECEBF5"]
