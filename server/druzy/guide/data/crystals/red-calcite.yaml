name: Red calcite
aliases: []
summary: Iron-stained calcite
description: >-
  Hematite dust trapped during growth gives this calcite its brick and salmon shades. Most is sold
  as rough Mexican chunks, with rusty clouds drifting through clearer stone.
colours: [red, orange, white]
chakra_tags: [root]
intention_tags: [energy, grounding]
zodiac_signs: [cancer, aries]
hardness_min: 3
hardness_max: 3
composition: CaCO₃
streak: white
lustres: [vitreous, waxy]
transparencies: [translucent, opaque]
specific_gravity_min: 2.71
specific_gravity_max: 2.71
crystal_system: trigonal
magnetism: none
variety_of: Calcite
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Among red stones it is reckoned the gentle one, said to lend steady warmth instead of a rush of
  drive.
care_tips: >-
  A barely damp cloth keeps the gloss, which limescale remover would strip in seconds.
origins: [Mexico, China]
ethical_notes: ""
ethical_sources: []
treatments: [Acid-dipped for a glossy surface]
imitations: []
similar_crystals:
  - slug: carnelian
    distinction: Carnelian resists a steel point, which marks calcite easily.
  - slug: orange-calcite
    distinction: Orange calcite is a brighter fruit colour, without rusty clouds.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#C4503C", "#F0C3B0"]
