name: Staurolite
aliases: [Fairy cross, Fairy cross stone, Fairy stone]
summary: Cross-shaped iron aluminium silicate
description: >-
  Pairs of stubby brown crystals grow through each other to make natural crosses, then weather out
  of their schist. Slanted crosses are common, and right-angled ones are the lucky find.
colours: [brown, black]
chakra_tags: [root]
intention_tags: [protection, grounding]
zodiac_signs: [pisces]
hardness_min: 7
hardness_max: 7.5
composition: Fe₂Al₉Si₄O₂₃(OH)
streak: white
lustres: [vitreous, resinous, dull]
transparencies: [opaque, translucent]
specific_gravity_min: 3.65
specific_gravity_max: 3.83
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A Virginian legend says the crosses are the tears that fairies shed on hearing of the death of
  Christ.
care_tips: >-
  Loose crosses can take a stiff brush, but go gently on the silvery schist, which crumbles around
  them.
origins: [United States, Russia, France, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: [Filed to a neater cross and oiled]
imitations: ["Crosses carved from soft stone, with file marks"]
similar_crystals:
  - slug: chiastolite
    distinction: Chiastolite has a dark cross drawn inside one crystal, seen when it is sliced.
artwork:
  shape: column
  pattern: speckled
  colours: ["#6B4028", "#B9B2A6"]
