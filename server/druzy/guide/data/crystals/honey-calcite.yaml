name: Honey calcite
aliases: [Golden calcite, Amber calcite]
summary: Golden-brown calcite
description: >-
  Tinted by a trace of iron, it looks like a block of barley sugar. However it is broken, it falls
  into the same leaning shape, and the flat cracks inside often flash rainbows.
colours: [gold, yellow, brown]
chakra_tags: [solar_plexus, sacral]
intention_tags: [confidence, energy, clarity]
zodiac_signs: [leo, cancer]
hardness_min: 3
hardness_max: 3
composition: CaCO₃
streak: white
lustres: [vitreous, waxy, resinous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.71
specific_gravity_max: 2.71
crystal_system: trigonal
magnetism: none
variety_of: Calcite
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Procrastinators are its traditional audience, as it is said to make a long task feel sweeter.
care_tips: >-
  Its corners bruise white at the slightest bump. Stand it on felt and keep cleaning sprays well
  away.
origins: [Mexico, United States, Pakistan, China]
ethical_notes: ""
ethical_sources: []
treatments: [Acid-washed or oiled for shine]
imitations: []
similar_crystals:
  - slug: citrine
    distinction: Citrine scratches glass and has no flat, stepped breaks.
  - slug: amber
    distinction: Amber is warm to the touch and less than half the weight.
artwork:
  shape: cubes
  pattern: cloudy
  colours: ["#D9982F", "#F5D58A"]
