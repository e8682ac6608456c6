name: Travertine
aliases: [Travertino, Calc-sinter]
summary: Banded hot-spring limestone
description: >-
  Mineral springs lay down this creamy, pitted limestone as they lose their carbon dioxide. It forms
  the white terraces of Pamukkale, and the Romans quarried it at Tivoli to build the Colosseum.
colours: [white, brown, yellow, red]
chakra_tags: [root]
intention_tags: [calm, grounding]
zodiac_signs: []
hardness_min: 3
hardness_max: 4
composition: Calcite or aragonite (CaCO₃)
streak: white
lustres: [dull, waxy, vitreous]
transparencies: [opaque, translucent]
specific_gravity_min: 2.3
specific_gravity_max: 2.7
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Builders have valued it more than mystics, though some keep a piece to stand for slow and lasting
  work.
care_tips: >-
  Blot spills at once, since coffee soaks into the pores and lemon leaves a dull ring. Use a
  pH-neutral soap.
origins: [Italy, Türkiye, Iran, Mexico]
ethical_notes: ""
ethical_sources: []
treatments: [Holes filled with resin or cement, Sealed against stains]
imitations: ["Printed porcelain or cast concrete, with repeating pits"]
similar_crystals:
  - slug: banded-calcite
    distinction: Banded calcite is compact and glows when backlit, with few holes.
  - slug: marble
    distinction: Marble has a sugary sparkle and wandering veins instead of porous layers.
artwork:
  shape: slice
  pattern: striped
  colours: ["#E6D5B5", "#BC9A6C"]
