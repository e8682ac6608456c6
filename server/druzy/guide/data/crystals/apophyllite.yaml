name: Apophyllite
aliases: [Fluorapophyllite, Green apophyllite, Clear apophyllite, Fish-eye stone]
summary: Hydrated potassium calcium silicate
description: >-
  Mirror-bright cubes and four-sided pyramids crowd the cavities in India's Deccan basalt, often
  beside peach stilbite. The name means to leaf off, because it flakes apart when heated.
colours: [colourless, white, green]
chakra_tags: [crown, third_eye]
intention_tags: [clarity, calm, intuition]
zodiac_signs: [gemini, libra]
hardness_min: 4.5
hardness_max: 5
composition: KCa₄Si₈O₂₀(F,OH)·8H₂O
streak: white
lustres: [vitreous, pearly]
transparencies: [transparent, translucent]
specific_gravity_min: 2.3
specific_gravity_max: 2.4
crystal_system: tetragonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Meditators like to gaze into its pyramids, and a cluster is believed to lift the mood of a room.
care_tips: >-
  The tips shear off cleanly at the slightest knock. Dust with a make-up brush and keep it away from
  hot lamps.
origins: [India, Brazil, United States, Mexico]
ethical_notes: ""
ethical_sources: []
treatments: [Loose crystals glued back on to the matrix]
imitations: []
similar_crystals:
  - slug: clear-quartz
    distinction: Quartz points have six sides; apophyllite has four and a pearly flat base.
  - slug: calcite
    distinction: Calcite breaks into slanted blocks and doubles print seen through it.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#E9F5F1", "#A9DCC6"]
