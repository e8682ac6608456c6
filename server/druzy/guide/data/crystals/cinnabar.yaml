name: Cinnabar
aliases: [Cinnabarite, Native vermilion]
summary: Mercury sulfide
description: >-
  The scarlet ore of mercury, deposited by hot springs and ground for vermilion since the Stone Age.
  Spain's Almadén mine worked it for some 2,000 years, often with convicts, at terrible cost to
  their health.
colours: [red, brown]
chakra_tags: [root, sacral]
intention_tags: [abundance, change]
zodiac_signs: [leo]
hardness_min: 2
hardness_max: 2.5
composition: HgS
streak: red
lustres: [adamantine, dull]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 8
specific_gravity_max: 8.2
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: avoid
toxicity_rating: toxic
toxicity_note: >-
  It contains mercury and may carry droplets of the liquid metal. Never heat, grind or wear it; use
  gloves and keep it sealed away from children and pets.
properties: >-
  Chinese tradition holds its red to be lucky, and alchemists saw it as the very image of
  transformation.
care_tips: >-
  Light gradually turns the scarlet to a dull brown-black, so keep it in a closed box in a cool
  place.
origins: [China, Spain, United States, Slovenia, Peru]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations:
  - Moulded red resin or carved lacquer, sold as cinnabar jewellery
  - Beads of pressed powder, which may still contain mercury
similar_crystals:
  - slug: realgar
    distinction: Realgar is more orange and less than half as heavy.
  - slug: cuprite
    distinction: Cuprite is a darker red and forms cubes or octahedra.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#C81E25", "#6E0E14"]
