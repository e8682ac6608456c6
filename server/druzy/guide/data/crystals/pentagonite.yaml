name: Pentagonite
aliases: []
summary: Vivid blue vanadium silicate
description: >-
  It shares cavansite's chemistry and kingfisher blue but is much rarer. Its blades twin in fives,
  so that a crystal seen end-on can make a tiny five-pointed star.
colours: [blue]
chakra_tags: [throat, third_eye]
intention_tags: [intuition]
zodiac_signs: []
hardness_min: 3
hardness_max: 4
composition: Ca(VO)Si₄O₁₀·4H₂O
streak: blue
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.33
specific_gravity_max: 2.33
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: unknown
toxicity_rating: caution
toxicity_note: >-
  It contains vanadium, so avoid dust from broken crystals and wash your hands after handling.
properties: >-
  Finding a perfect star under the lens is the collector's prize, and mystics take it as a sign of
  insight.
care_tips: >-
  The spiky sprays are barely attached to their rock. Mount it once, in a rigid box, and resist
  rearranging it.
origins: [India, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Loose sprays sometimes glued onto matrix]
imitations: []
similar_crystals:
  - slug: cavansite
    distinction: >-
      Cavansite forms tight, rounded rosettes; pentagonite is spikier, with longer blades.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#1290D6", "#62C8EE"]
