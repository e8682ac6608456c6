name: Blue aragonite
aliases: []
summary: Sky-blue calcium carbonate
description: >-
  A little copper tints this aragonite the blue of a swimming pool. It builds up as knobbly crusts
  of radiating fibres, which show as silky fans and ripples when a piece is polished.
colours: [blue, white, green]
chakra_tags: [throat, heart]
intention_tags: [calm, communication]
zodiac_signs: [capricorn]
hardness_min: 3.5
hardness_max: 4
composition: CaCO₃
streak: white
lustres: [vitreous, silky, waxy]
transparencies: [translucent, opaque]
specific_gravity_min: 2.93
specific_gravity_max: 2.95
crystal_system: orthorhombic
magnetism: none
variety_of: Aragonite
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Singers and speakers keep it as a token of poise and well-chosen words.
care_tips: >-
  Its porous patches soak up oils and stain, so keep it away from diffusers and hand cream.
origins: [China, Pakistan, Greece, Italy]
ethical_notes: ""
ethical_sources: []
treatments: [Pale pieces dyed, Cavities filled with resin]
imitations: []
similar_crystals:
  - slug: hemimorphite
    distinction: Hemimorphite is harder and heavier, and does not fizz in acid.
  - slug: larimar
    distinction: Larimar is harder and has a crisp white network instead of silky fans.
artwork:
  shape: botryoidal
  pattern: cloudy
  colours: ["#6CC6DD", "#D5F0F2"]
