name: Novaculite
aliases: [Arkansas stone, Arkansas whetstone]
summary: Fine-grained silica whetstone
description: >-
  Named from the Latin for razor, this dense rock of minute quartz grains ridges the Ouachita
  Mountains. It was knapped into spear points long before it sharpened surgeons' knives.
colours: [white, grey, black, pink]
chakra_tags: [crown]
intention_tags: [clarity]
zodiac_signs: []
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [waxy, dull]
transparencies: [opaque, translucent]
specific_gravity_min: 2.3
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  By analogy with its day job, it is said to hone the mind and cut old ties.
care_tips: >-
  Fresh flakes cut like glass. If you sharpen on it, wash off the grey slurry before it clogs the
  surface.
origins: [United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: flint
    distinction: >-
      Flint is darker and glossier, and comes as rounded nodules with a chalky rind.
artwork:
  shape: blade
  pattern: cloudy
  colours: ["#ECE9E4", "#A9A6A8"]
