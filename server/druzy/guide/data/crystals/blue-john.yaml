name: Blue John
aliases: [Derbyshire spar, Derbyshire Blue John]
summary: Banded fluorite from Derbyshire
description: >-
  Zigzag bands of purple and honey fluorite, found in a single hill outside Castleton in England's
  Peak District. Georgian craftsmen turned it into grand vases; only a little is mined each year
  now.
colours: [purple, yellow, white, blue]
chakra_tags: [third_eye]
intention_tags: [clarity, creativity]
zodiac_signs: [pisces, capricorn]
hardness_min: 4
hardness_max: 4
composition: CaF₂
streak: white
lustres: [vitreous]
transparencies: [translucent]
specific_gravity_min: 3.18
specific_gravity_max: 3.18
crystal_system: cubic
magnetism: none
variety_of: Fluorite
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Local tradition traces the name to the French bleu-jaune, and crystal lore links the stone with
  curiosity.
care_tips: >-
  Worked pieces are held together with resin, so hot water and solvents are out. Light a bowl with
  an LED, never a candle.
origins: [United Kingdom]
ethical_notes: ""
ethical_sources: []
treatments: [Impregnated with resin before cutting, Heated to lighten dark bands]
imitations: [Banded Chinese fluorite sold under the name]
similar_crystals:
  - slug: rainbow-fluorite
    distinction: Rainbow fluorite usually includes green, and its bands are cleaner and straighter.
  - slug: chevron-amethyst
    distinction: Chevron amethyst is too hard for steel to scratch.
artwork:
  shape: slice
  pattern: striped
  colours: ["#4F2F80", "#EBD59B"]
