name: Atacamite
aliases: []
summary: Copper chloride hydroxide
description: >-
  It forms where copper ore meets salt in very dry air, as in Chile's Atacama Desert. Before
  blotting paper, its glittering dark green sand was exported for drying ink.
colours: [green, black]
chakra_tags: [heart, third_eye]
intention_tags: [energy]
zodiac_signs: [aquarius]
hardness_min: 3
hardness_max: 3.5
composition: Cu₂Cl(OH)₃
streak: green
lustres: [vitreous, adamantine]
transparencies: [transparent, translucent]
specific_gravity_min: 3.75
specific_gravity_max: 3.78
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Rich in copper and harmful if swallowed or inhaled. Clear up shed needles with damp paper and wash
  your hands.
properties: >-
  Its scant modern lore casts it as a spur to enthusiasm for work that has gone stale.
care_tips: >-
  Give it desert conditions: a dry, covered box and no cleaning beyond a puff of air.
origins: [Chile, Australia, Peru, Mexico]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: brochantite
    distinction: >-
      Brochantite is usually finer and more hair-like, but the two often need a laboratory to
      separate.
  - slug: dioptase
    distinction: Dioptase forms stubby, bluer-green crystals and is harder.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#12784A", "#06361F"]
