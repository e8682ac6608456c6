name: Borax
aliases: [Tincal]
summary: Hydrated sodium borate
description: >-
  It crystallises from drying desert lakes, and was once hauled out of Tibet by caravan and out of
  Death Valley by twenty-mule teams. Fresh crystals are clear but soon dry to a chalky white.
colours: [white, colourless, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2
hardness_max: 2.5
composition: Na₂B₄O₅(OH)₄·8H₂O
streak: white
lustres: [vitreous, resinous, dull]
transparencies: [translucent, opaque]
specific_gravity_min: 1.7
specific_gravity_max: 1.72
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: avoid
toxicity_rating: toxic
toxicity_note: >-
  It dissolves readily and is harmful if swallowed. Home-grown crystals look like sweets, so keep
  them from children and pets.
properties: >-
  Goldsmiths have valued it as a flux for centuries, and it is many people's first home-grown
  crystal.
care_tips: >-
  Only an airtight jar in a cool place slows the whitening. Washing simply dissolves it.
origins: [United States, Türkiye, China, Argentina]
ethical_notes: ""
ethical_sources: []
treatments: [Lacquered to delay drying]
imitations: [Clusters grown on pipe cleaners and tinted with food colouring]
similar_crystals:
  - slug: halite
    distinction: Halite forms true cubes and stays clear in dry air.
  - slug: ulexite
    distinction: Ulexite is made of silky parallel fibres.
artwork:
  shape: cluster
  pattern: cloudy
  colours: ["#F5F4EF", "#D3D5D2"]
