name: Legrandite
aliases: []
summary: Yellow zinc arsenate
description: >-
  Sprays of lemon-yellow prisms burst from rusty rock where zinc ore has weathered. The most famous,
  the Aztec Sun, came out of Mexico's Ojuela mine in 1977.
colours: [yellow, orange]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 4.5
hardness_max: 5
composition: Zn₂(AsO₄)(OH)·H₂O
streak: white
lustres: [vitreous, resinous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.98
specific_gravity_max: 4.01
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: unknown
toxicity_rating: toxic
toxicity_note: >-
  It contains arsenic. Keep it boxed, out of children's reach, and wash your hands if you touch it.
properties: >-
  This is a trophy for collectors, with no folklore: good sprays are scarce and seldom change hands.
care_tips: >-
  Pick it up by the brown matrix only, and let a lidded box do the job of dusting.
origins: [Mexico, Japan, Namibia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: adamite
    distinction: >-
      Adamite forms stubbier, greener fans and often glows bright green under UV; legrandite does
      not.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#F6D21E", "#D9961A"]
