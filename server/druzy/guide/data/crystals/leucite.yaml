name: Leucite
aliases: [White garnet, Amphigene]
summary: Potassium silicate from lava
description: >-
  The lavas of Vesuvius are studded with these pale, 24-faced balls. They grow as cubic crystals
  while hot, then change structure on cooling but keep their first shape.
colours: [white, grey, colourless]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5.5
hardness_max: 6
composition: KAlSi₂O₆
streak: white
lustres: [vitreous, dull]
transparencies: [opaque, translucent]
specific_gravity_min: 2.45
specific_gravity_max: 2.5
crystal_system: tetragonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Collectors enjoy it as a lesson in geometry and a souvenir of Italy's volcanoes; it has no lore to
  speak of.
care_tips: >-
  Weathered crystals are chalky and pop out of their lava, so go gently and keep acids away.
origins: [Italy, Germany, Uganda, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: analcime
    distinction: >-
      Analcime has the same shape but is lighter and usually lines cavities, while leucite sits in
      solid lava.
artwork:
  shape: cluster
  pattern: speckled
  colours: ["#E9E4D8", "#77736E"]
