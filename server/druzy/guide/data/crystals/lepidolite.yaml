name: Lepidolite
aliases: [Lithium mica, Lithia mica, Lilalite, Purple mica]
summary: Lilac lithium mica
description: >-
  It comes as glittering lilac masses or as books of bendy leaves. Though mined for lithium, it owes
  its colour to manganese, and the element rubidium was discovered in it in 1861.
colours: [purple, pink, grey]
chakra_tags: [third_eye, heart, crown]
intention_tags: [calm, sleep, change]
zodiac_signs: [libra, pisces]
hardness_min: 2.5
hardness_max: 3
composition: K(Li,Al)₃(Al,Si)₄O₁₀(F,OH)₂
streak: white
lustres: [pearly, vitreous]
transparencies: [translucent, opaque, transparent]
specific_gravity_min: 2.8
specific_gravity_max: 2.9
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Custom puts it on the bedside table, as a companion for restless nights and unsettled times.
care_tips: >-
  Water creeps between the leaves and lifts them. Use a dry make-up brush, and expect a little shed
  glitter.
origins: [Brazil, Madagascar, Zimbabwe, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Resin-stabilised for beads and carvings]
imitations: []
similar_crystals:
  - slug: charoite
    distinction: >-
      Charoite has silky swirls instead of glitter, and a copper coin will not mark it.
  - slug: amethyst
    distinction: >-
      Amethyst is glassy, never flakes and is hard enough to scratch a bottle.
  - slug: phosphosiderite
    distinction: >-
      Phosphosiderite is a smooth, solid orchid colour with no sparkle.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#B28BC7", "#EDDDF2"]
