name: Stilbite
aliases: [Desmine, Peach stilbite]
summary: Pearly sheaf-forming zeolite
description: >-
  Thin peach or cream blades bunch together and splay at both ends, like wheatsheaves or bow ties.
  Basalt quarries around Pune and Nashik yield it in quantity, often with apophyllite.
colours: [pink, orange, white]
chakra_tags: [heart, crown]
intention_tags: [sleep, calm, creativity]
zodiac_signs: [aries]
hardness_min: 3.5
hardness_max: 4
composition: NaCa₄(Si₂₇Al₉)O₇₂·28H₂O
streak: white
lustres: [pearly, vitreous]
transparencies: [translucent, transparent]
specific_gravity_min: 2.12
specific_gravity_max: 2.22
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Those who keep dream diaries like it by the bed, where it is supposed to quieten a chattering
  mind.
care_tips: >-
  Heat drives out its water and turns it chalky, so light it with LEDs and dust it with a make-up
  brush.
origins: [India, Iceland, Canada, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: heulandite
    distinction: Heulandite crystals are coffin-shaped and widest in the middle, not pinched there.
  - slug: apophyllite
    distinction: Apophyllite is glassier, with square prisms and pyramid tips.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#F3B595", "#FCE6D6"]
