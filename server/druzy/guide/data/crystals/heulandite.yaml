name: Heulandite
aliases: [Green heulandite]
summary: Pearly zeolite mineral
description: >-
  Its crystals are widest in the middle, like tiny coffins, with a mother-of-pearl gleam on one
  face. India's basalt quarries supply peach ones, and green ones tinted by celadonite.
colours: [white, pink, orange, green]
chakra_tags: [heart, third_eye]
intention_tags: [change, intuition]
zodiac_signs: [sagittarius]
hardness_min: 3.5
hardness_max: 4
composition: (Ca,Na)₂₋₃Al₃(Al,Si)₂Si₁₃O₃₆·12H₂O
streak: white
lustres: [pearly, vitreous]
transparencies: [translucent, transparent]
specific_gravity_min: 2.1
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
  Some meditate with it in the hope of revisiting the distant past and leaving old patterns there.
care_tips: >-
  The pearly faces flake under a stiff brush, and heat turns them cloudy. A cool shelf and a puff of
  air are best.
origins: [India, Iceland, Faroe Islands, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Sometimes oiled]
imitations: []
similar_crystals:
  - slug: stilbite
    distinction: Stilbite bunches into sheaves and bow ties that are pinched at the waist.
artwork:
  shape: cluster
  pattern: cloudy
  colours: ["#EDA98A", "#FAE5D6"]
