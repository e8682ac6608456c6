name: Ludlamite
aliases: []
summary: Apple-green iron phosphate
description: >-
  First described from Wheal Jane in Cornwall, it grows as sheaves of apple-green tablets, often
  perched on pyrite or siderite. Iron, not copper, gives the fresh colour.
colours: [green]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 3.5
hardness_max: 3.5
composition: Fe₃(PO₄)₂·4H₂O
streak: white
lustres: [vitreous, pearly]
transparencies: [translucent, transparent]
specific_gravity_min: 3.12
specific_gravity_max: 3.19
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: unknown
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Phosphate collectors rank a bright Idaho or Bolivian group among their best pieces, though no
  legend goes with it.
care_tips: >-
  It parts into leaves at a touch of pressure. Mount it by the base and keep it clear of hot lamps.
origins: [Bolivia, United States, Brazil, Mexico, United Kingdom]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: vivianite
    distinction: >-
      Vivianite is a darker blue-green and so soft that a fingernail marks it.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#6DBB6A", "#2F7D4A"]
