name: Fire quartz
aliases: [Hematoid quartz, Haematoid quartz, Ferruginous quartz, Harlequin quartz]
summary: Quartz with red iron oxide
description: >-
  Flakes and plumes of hematite drift through clear quartz like sparks over a bonfire. The red is
  sealed inside, so it survives polishing into spheres and towers.
colours: [red, orange, colourless, brown]
chakra_tags: [root, sacral]
intention_tags: [energy, grounding, clarity]
zodiac_signs: [aries]
hardness_min: 7
hardness_max: 7
composition: SiO₂ with Fe₂O₃ inclusions
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.65
specific_gravity_max: 2.7
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Pairing iron with clear crystal, it is thought to turn scattered, nervous energy into steady work.
care_tips: >-
  Stick to soap and water. Rust removers seep into surface cracks and bleach the red out of them.
origins: [Madagascar, Brazil, Morocco, Spain]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: [Crackled quartz with red dye in the fractures]
similar_crystals:
  - slug: strawberry-quartz
    distinction: >-
      Strawberry quartz is evenly peppered with fine pink glitter, not streaked with rust.
  - slug: cherry-quartz
    distinction: Cherry quartz is glass, with smooth pink swirls and round bubbles.
  - slug: golden-healer-quartz
    distinction: Golden healer is stained yellow rather than brick red.
artwork:
  shape: point
  pattern: veined
  colours: ["#F0D9D0", "#C2361F"]
