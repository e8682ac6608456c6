name: Andalusite
aliases: []
summary: Aluminium silicate
description: >-
  Turn a cut stone and olive, gold and brick red trade places, because it absorbs light differently
  along each axis. It forms where hot granite has baked mudstone, and shares its formula with
  kyanite.
colours: [brown, green, pink, red]
chakra_tags: [root, solar_plexus]
intention_tags: [grounding, clarity]
zodiac_signs: [virgo]
hardness_min: 6.5
hardness_max: 7.5
composition: Al₂SiO₅
streak: white
lustres: [vitreous, dull]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 3.13
specific_gravity_max: 3.21
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Nicknamed the seeing stone, it is said to help its owner look at a quarrel from every side.
care_tips: >-
  It wears well and washes in soapy water, though a sharp rap can split it lengthways.
origins: [Brazil, Sri Lanka, Spain, Austria, Australia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: alexandrite
    distinction: >-
      Alexandrite changes with the light source; andalusite shows several colours at once under any
      lamp.
  - slug: dravite
    distinction: >-
      Dravite only goes from light to dark brown as it turns, without green and red flashes.
artwork:
  shape: column
  pattern: cloudy
  colours: ["#A5643F", "#77803C"]
