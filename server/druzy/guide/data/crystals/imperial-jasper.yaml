name: Imperial jasper
aliases: [Royal imperial jasper]
summary: Fine pastel Mexican jasper
description: >-
  Dug from a steep canyon north of Guadalajara, it is so fine-grained that it polishes like
  porcelain. Moss green, dusky pink and cream overlap in soft egg-shaped rings.
colours: [green, pink, brown, multicolour]
chakra_tags: [heart, root]
intention_tags: [calm, grounding]
zodiac_signs: [virgo]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [waxy, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its nested shapes are read as a picture of shelter, and it is given to people in need of looking
  after.
care_tips: >-
  The real stone is colourfast and happy in soapy water. Beads that tint the water are a dyed
  substitute.
origins: [Mexico]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Soft, brightly dyed sea sediment or impression jasper sold under this name"]
similar_crystals:
  - slug: polychrome-jasper
    distinction: Polychrome jasper has broad sweeps of rust and grey-blue instead of nested ovals.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#8BA271", "#D69A98"]
