name: Eclogite
aliases: []
summary: Garnet and green pyroxene rock
description: >-
  Red garnets stud a ground of green omphacite in one of the densest common rocks. It was once sea
  floor, dragged at least 45 km down and then, against the odds, brought back up.
colours: [green, red]
chakra_tags: [root, heart]
intention_tags: [change, grounding]
zodiac_signs: []
hardness_min: 5.5
hardness_max: 7.5
composition: Omphacite and garnet
streak: white
lustres: [vitreous, dull]
transparencies: [opaque]
specific_gravity_min: 3.3
specific_gravity_max: 3.6
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Geologists treasure it as a message from the deep, and some owners see it as a token of coming
  through pressure.
care_tips: >-
  A stiff brush and water will brighten it. Slabs weigh more than they look, so choose a sturdy
  shelf.
origins: [Norway, Austria, Germany, Italy, China]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: ruby-in-zoisite
    distinction: Ruby patches are larger, pinker and glow red under UV, which garnet does not.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#557F4C", "#9C2B36"]
