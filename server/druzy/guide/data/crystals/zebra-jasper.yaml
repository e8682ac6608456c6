name: Zebra jasper
aliases: [Zebra stone, Zebra marble]
summary: Black and white striped rock
description: >-
  A trade name for dark stone slashed with white veins. Some is true quartz-rich jasper, but a good
  deal is a much softer marble or dolomite, so hardness varies from shop to shop.
colours: [black, white, grey, green]
chakra_tags: [root]
intention_tags: [grounding, energy]
zodiac_signs: [gemini, taurus]
hardness_min: 3
hardness_max: 7
composition: Fine-grained quartz, or calcite and dolomite, with dark impurities
streak: white
lustres: [waxy, vitreous, dull]
transparencies: [opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.85
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Sellers describe it as a stone of the middle way, meant for those who swing between all and
  nothing.
care_tips: >-
  Try a steel pin on a hidden spot. If it leaves a groove, treat your piece as marble and keep acids
  off it.
origins: [India, Brazil, China, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Black areas sometimes dyed]
imitations: []
similar_crystals:
  - slug: zebra-calcite
    distinction: Zebra calcite is more translucent, with glinting cleavage in its white bands.
  - slug: black-onyx
    distinction: Banded onyx has smooth, parallel layers that pass some light.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#202022", "#F0EFEA"]
