name: Rosasite
aliases: []
summary: Copper zinc carbonate
description: >-
  Blue-green balls with a velvety nap, dotted over rusty rock where copper and zinc ores have
  weathered together. It takes its name from the Rosas mine in Sardinia.
colours: [blue, green]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 4
hardness_max: 4.5
composition: (Cu,Zn)₂CO₃(OH)₂
streak: blue
lustres: [silky, vitreous, dull]
transparencies: [translucent, opaque]
specific_gravity_min: 4
specific_gravity_max: 4.2
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It contains copper and is harmful if swallowed or inhaled as dust. Wash your hands after touching
  the crusts.
properties: >-
  It has gathered little folklore; collectors want it for the contrast of teal spheres on
  orange-brown limonite.
care_tips: >-
  A fingertip flattens the velvet for good. Lift it by the matrix and house it under a clear lid.
origins: [Mexico, United States, Italy, Namibia, Morocco]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: aurichalcite
    distinction: Aurichalcite forms paler, feathery tufts that crush at a touch.
  - slug: malachite
    distinction: Malachite is a true green, with no lean towards blue.
artwork:
  shape: botryoidal
  pattern: plain
  colours: ["#3FB5B0", "#1F7F8A"]
