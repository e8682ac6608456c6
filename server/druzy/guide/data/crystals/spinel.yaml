name: Spinel
aliases: [Balas ruby, Black spinel, Red spinel, Pleonaste]
summary: Magnesium aluminium oxide
description: >-
  It grows as neat octahedra in the same marbles as ruby, and for centuries passed as one. The Black
  Prince's Ruby in Britain's Imperial State Crown is really a spinel.
colours: [red, pink, black, blue]
chakra_tags: [root, heart]
intention_tags: [energy, joy]
zodiac_signs: [leo, virgo]
hardness_min: 7.5
hardness_max: 8
composition: MgAl₂O₄
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 3.58
specific_gravity_max: 3.61
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  An August birthstone since 2016, it is given as a token of renewal and of worth recognised at
  last.
care_tips: >-
  Cut stones take daily wear happily. If yours sits in white marble, keep vinegar and other acids
  off the base.
origins: [Myanmar, Sri Lanka, Vietnam, Tanzania, Tajikistan]
ethical_notes: ""
ethical_sources: []
treatments: ["Seldom treated, though some is heated"]
imitations: ["Flame-fusion synthetic spinel, common in inexpensive birthstone rings"]
similar_crystals:
  - slug: ruby
    distinction: >-
      Ruby forms six-sided crystals and shifts between purplish and orange red as it turns.
  - slug: garnet
    distinction: Garnet crystals are ball-like, and red ones lack spinel's ultraviolet glow.
artwork:
  shape: point
  pattern: plain
  colours: ["#DC2450", "#F2789A"]
