name: Mesolite
aliases: []
summary: Hair-fine zeolite needles
description: >-
  Starbursts of glassy needles, some as long as a hand, grow inside cavities in India's basalt. Its
  name means middle stone, since its chemistry falls between natrolite and scolecite.
colours: [white, colourless]
chakra_tags: [crown]
intention_tags: [calm]
zodiac_signs: []
hardness_min: 5
hardness_max: 5
composition: Na₂Ca₂Al₆Si₉O₃₀·8H₂O
streak: white
lustres: [vitreous, silky]
transparencies: [transparent, translucent]
specific_gravity_min: 2.2
specific_gravity_max: 2.3
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  The fine needles break off in skin and could injure eyes. Do not stroke them or blow on them.
properties: >-
  A spray that survived the journey from the quarry is a small marvel, and some keep one as an image
  of stillness.
care_tips: >-
  Water mats the needles together and dust never comes out, so give it a cover from the first day.
origins: [India, United States, Iceland]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: scolecite
    distinction: >-
      Scolecite's crystals are thicker and flatter, often with a V-shaped mark at the tip.
  - slug: natrolite
    distinction: >-
      Natrolite needles are stouter and square in section; certainty takes a laboratory.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#FBFBF8", "#DADFE2"]
