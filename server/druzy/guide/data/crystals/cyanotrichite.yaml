name: Cyanotrichite
aliases: [Velvet copper ore, Lettsomite]
summary: Copper aluminium sulfate
description: >-
  The name is Greek for blue hair, which is just what it looks like. Fibres finer than fur coat
  weathered copper ore in tufts of sky-blue velvet.
colours: [blue]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 1
hardness_max: 3
composition: Cu₄Al₂(SO₄)(OH)₁₂·2H₂O
streak: blue
lustres: [silky]
transparencies: [translucent, transparent]
specific_gravity_min: 2.7
specific_gravity_max: 2.95
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Its loose, copper-bearing fibres should not be inhaled or swallowed. Wash your hands if you touch
  the rock they grow on.
properties: >-
  Its following is among collectors with microscopes, who prize a deep pile that has never been
  touched.
care_tips: >-
  One stroke of a finger flattens the velvet for ever. It cannot be cleaned, so keep a lid on it
  from the first day.
origins: [China, United States, France, Romania, Greece]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: aurichalcite
    distinction: Aurichalcite is a paler, greener blue, with pearly laths instead of fine hairs.
artwork:
  shape: botryoidal
  pattern: cloudy
  colours: ["#2A8FE6", "#93D2FA"]
