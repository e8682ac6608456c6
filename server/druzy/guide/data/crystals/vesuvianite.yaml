name: Vesuvianite
aliases: [Idocrase, Californite, Vasonite, Cyprine]
summary: Calcium aluminium silicate
description: >-
  Square, olive to brown prisms first described from blocks of baked limestone thrown out by
  Vesuvius. Quebec has produced violet ones, and a compact green form passes for jade.
colours: [green, brown, yellow, purple]
chakra_tags: [heart, solar_plexus]
intention_tags: [change, confidence]
zodiac_signs: [sagittarius, capricorn]
hardness_min: 6
hardness_max: 7
composition: Ca₁₉(Al,Mg,Fe)₁₃(SiO₄)₁₀(Si₂O₇)₄(OH,F,O)₁₀
streak: white
lustres: [vitreous, resinous]
transparencies: [translucent, transparent]
specific_gravity_min: 3.32
specific_gravity_max: 3.43
crystal_system: tetragonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  People weighing a change of career sometimes choose it, since it is said to show what they really
  want.
care_tips: >-
  Tumbles are tough, but crystals chip at the corners. If the matrix looks fibrous, box it and leave
  it unbrushed.
origins: [Canada, Italy, United States, Pakistan, India]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: epidote
    distinction: Epidote prisms are flattened and slanted at the tip, not square.
  - slug: grossular
    distinction: Grossular forms ball-like crystals; massive pieces need a laboratory to separate.
artwork:
  shape: column
  pattern: plain
  colours: ["#7F9A35", "#55521F"]
