name: Lawsonite
aliases: []
summary: High-pressure calcium aluminium silicate
description: >-
  These pale, blocky crystals form where cold sea floor is dragged down beneath another plate. About
  a ninth of their weight is water, which they carry deep into the Earth.
colours: [grey, blue, white, pink]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 6
hardness_max: 7.5
composition: CaAl₂Si₂O₇(OH)₂·H₂O
streak: white
lustres: [vitreous, greasy]
transparencies: [translucent]
specific_gravity_min: 3.05
specific_gravity_max: 3.12
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Geologists treasure it as proof that a rock has been down a subduction zone and come back.
care_tips: >-
  The crystals are sturdy but their schist flakes, so lift a specimen from underneath.
origins: [United States, Türkiye, Greece, Italy]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: zoisite
    distinction: >-
      Zoisite tends to form long, grooved prisms, while lawsonite makes stubby tablets in blue
      schist.
artwork:
  shape: cluster
  pattern: cloudy
  colours: ["#B7C3D3", "#E6D6D6"]
