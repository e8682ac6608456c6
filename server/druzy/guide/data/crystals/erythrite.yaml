name: Erythrite
aliases: [Cobalt bloom, Red cobalt]
summary: Hydrated cobalt arsenate
description: >-
  Miners called its crimson stain cobalt bloom and followed it to veins of cobalt and silver. At Bou
  Azzer in Morocco it grows as gleaming blades the colour of beetroot.
colours: [purple, pink, red]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 1.5
hardness_max: 2.5
composition: Co₃(AsO₄)₂·8H₂O
streak: pink
lustres: [vitreous, pearly, dull]
transparencies: [translucent, transparent]
specific_gravity_min: 3.06
specific_gravity_max: 3.06
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: toxic
toxicity_note: >-
  It contains arsenic and cobalt and flakes readily. Use gloves, avoid all dust and store it out of
  children's reach.
properties: >-
  Prospectors took it as a lucky sign of ore below; today it is kept purely for its astonishing
  colour.
care_tips: >-
  The blades bend and bruise at a touch. Show it under a cover in a cool spot, and do not try to
  wash it.
origins: [Morocco, Germany, Canada, Australia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: cobaltoan-calcite
    distinction: Cobaltoan calcite is a lighter candy pink, with chunky crystals instead of blades.
  - slug: kammererite
    distinction: Kämmererite makes stubby six-sided crystals on black chromite.
artwork:
  shape: blade
  pattern: plain
  colours: ["#A8175E", "#E060A2"]
