name: Picasso marble
aliases: [Picasso jasper, Picasso stone]
summary: Limestone with criss-cross lines
description: >-
  Black lines slash across grey and tan like a pen sketch of winter trees. They are cracks that
  filled with dark oxides when magma baked a bed of limestone in Utah.
colours: [grey, black, brown, white]
chakra_tags: [root, sacral]
intention_tags: [creativity, grounding]
zodiac_signs: [sagittarius, cancer]
hardness_min: 3
hardness_max: 4
composition: Metamorphosed limestone with iron and manganese oxides
streak: white
lustres: [dull, waxy, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.65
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
  Thanks to its name, it is suggested for anyone staring at a blank page or canvas.
care_tips: >-
  Shops call it jasper, but it is far softer. Keep it out of the tumbler with real jaspers and away
  from acids.
origins: [United States, China]
ethical_notes: ""
ethical_sources: []
treatments: [Waxed or resin-sealed]
imitations: []
similar_crystals:
  - slug: picture-jasper
    distinction: >-
      Picture jasper has flowing sandy bands and resists a steel point.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#A9A193", "#1F1E1E"]
