name: Carnotite
aliases: []
summary: Radioactive potassium uranium vanadate
description: >-
  A canary-yellow powder that stains sandstone and fossil logs across the Colorado Plateau. It was
  mined first for radium, then for vanadium and finally for the uranium of the atomic age.
colours: [yellow, green]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2
hardness_max: 2
composition: K₂(UO₂)₂(VO₄)₂·3H₂O
streak: yellow
lustres: [dull, silky]
transparencies: [translucent, opaque]
specific_gravity_min: 4.7
specific_gravity_max: 5
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  Strongly radioactive, and its loose powder is easily inhaled. It also gives off radon, so keep it
  sealed and far from living spaces, children and pets.
properties: >-
  It is collected for its place in the history of radium, and is never a stone to carry or wear.
care_tips: >-
  Leave it in a closed container marked as radioactive, and check local rules before buying or
  posting any.
origins: [United States, Australia, DR Congo, Namibia, Kazakhstan]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: autunite
    distinction: >-
      Autunite forms visible plates and glows green under ultraviolet light; carnotite stays dark.
  - slug: sulfur
    distinction: Sulfur leaves a Geiger counter quiet.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#EBD320", "#B08D5B"]
