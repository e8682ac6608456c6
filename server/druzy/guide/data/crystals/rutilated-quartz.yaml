name: Rutilated quartz
aliases: [Rutile quartz, Venus hair stone, Angel hair quartz, Golden rutilated quartz]
summary: Quartz with rutile needles
description: >-
  Golden or coppery needles of rutile grew first in an open cavity, then clear quartz closed around
  them. The most coveted pieces have six-rayed stars spreading from a plate of hematite.
colours: [gold, colourless, brown]
chakra_tags: [solar_plexus, crown]
intention_tags: [clarity, energy, abundance]
zodiac_signs: [gemini, leo, taurus]
hardness_min: 7
hardness_max: 7
composition: SiO₂ with TiO₂ needles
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
  Romantics named its threads the hair of Venus, and in Chinese jewellery lore they are thought to
  draw in wealth.
care_tips: >-
  Needles that reach the surface leave pinprick pits, which a soft brush and soapy water will clear.
origins: [Brazil, Madagascar, Pakistan, Australia]
ethical_notes: ""
ethical_sources: []
treatments: [Surface pits filled with resin]
imitations: [Glass with metallic threads and round bubbles]
similar_crystals:
  - slug: tourmalinated-quartz
    distinction: Tourmaline rods are thicker and black, with no metallic gleam.
  - slug: golden-healer-quartz
    distinction: Golden healer has yellow films and clouds instead of straight needles.
artwork:
  shape: point
  pattern: veined
  colours: ["#F1E9D6", "#D19A2A"]
