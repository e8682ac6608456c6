name: Mahogany obsidian
aliases: [Mountain mahogany obsidian, Brown obsidian]
summary: Red-brown and black volcanic glass
description: >-
  Where the iron in a glassy lava flow oxidised, it turned the colour of old furniture. The flow
  kept creeping and kneaded the brown into the black, like marble cake.
colours: [brown, black, red]
chakra_tags: [root, sacral]
intention_tags: [grounding, protection, confidence]
zodiac_signs: [libra, scorpio]
hardness_min: 5
hardness_max: 5.5
composition: Silica-rich volcanic glass with iron oxides
streak: white
lustres: [vitreous]
transparencies: [opaque]
specific_gravity_min: 2.35
specific_gravity_max: 2.5
crystal_system: amorphous
magnetism: none
variety_of: Obsidian
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Thought of as the kindlier obsidian, it is carried for self-belief and for dropping old habits.
care_tips: >-
  A dropped piece breaks to a razor edge, so check for chips before it goes back in your pocket.
origins: [Mexico, United States, Armenia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: brecciated-jasper
    distinction: >-
      Brecciated jasper is made of angular fragments, is harder and breaks with a duller surface.
  - slug: red-tigers-eye
    distinction: >-
      Red tiger's eye has a silky band of light that moves as you turn it.
  - slug: obsidian
    distinction: >-
      Plain obsidian is the same glass without the rusty patches.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#8A3F26", "#1A1413"]
