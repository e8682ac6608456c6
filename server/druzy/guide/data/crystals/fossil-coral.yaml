name: Fossil coral
aliases: [Agatised coral, Agatized coral, Petrified coral, Fossilised coral]
summary: Coral replaced by silica
description: >-
  Silica has replaced an ancient reef so faithfully that each polyp's cup shows as a small flower.
  Michigan's Petoskey stone is a softer cousin, preserved in calcite instead.
colours: [brown, white, yellow, pink]
chakra_tags: [root]
intention_tags: [grounding, change]
zodiac_signs: [cancer, pisces]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [waxy, vitreous, dull]
transparencies: [opaque, translucent]
specific_gravity_min: 2.58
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
  Built by countless small lives together, it is kept as an emblem of family and of those who came
  before.
care_tips: >-
  Agatised pieces can be scrubbed with soap. If a steel pin marks the back, yours is calcite and
  must be kept from acids.
origins: [Indonesia, United States, Morocco]
ethical_notes: ""
ethical_sources: []
treatments: [Heated to bring out reds, Sometimes dyed]
imitations: []
similar_crystals:
  - slug: ocean-jasper
    distinction: >-
      Ocean jasper's orbs are ringed and vary in size; coral's flowers are evenly spaced, with
      spokes.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#D2A878", "#F7ECD9"]
