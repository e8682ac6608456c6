name: Poppy jasper
aliases: [Morgan Hill jasper, Morgan Hill poppy jasper]
summary: Jasper with red orbs
description: >-
  Scarlet rosettes bloom across a gold or dark ground, each a tiny sphere of quartz stained with
  iron. The classic stone came from Morgan Hill in California, where little can be dug today.
colours: [red, yellow, orange, black]
chakra_tags: [root, sacral]
intention_tags: [energy, joy]
zodiac_signs: [aries]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with hematite
streak: white
lustres: [waxy, vitreous, dull]
transparencies: [opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.91
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Enthusiasts treat it as the espresso of the jaspers and, by custom, keep it out of the bedroom.
care_tips: >-
  Old stock is riddled with fine fractures, so have a slab stabilised before it is cut.
origins: [United States]
ethical_notes: ""
ethical_sources: []
treatments: [Fractures sealed with resin]
imitations: []
similar_crystals:
  - slug: brecciated-jasper
    distinction: >-
      Often sold under this name, brecciated jasper has angular fragments and no round flowers.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#C22F22", "#E5AE3C"]
