name: Libyan desert glass
aliases: [Libyan gold tektite, Libyan glass, Great Sand Sea glass]
summary: Yellow natural impact glass
description: >-
  Something from space melted the Sahara's sandy ground about 29 million years ago, leaving this
  straw-yellow glass in what is now Egypt. A scarab carved from it was buried with Tutankhamun.
colours: [yellow, gold]
chakra_tags: [solar_plexus]
intention_tags: [confidence, change, abundance]
zodiac_signs: [aries, leo]
hardness_min: 5.5
hardness_max: 6
composition: SiO₂ glass, about 98% pure
streak: white
lustres: [vitreous, waxy]
transparencies: [translucent, transparent]
specific_gravity_min: 2.2
specific_gravity_max: 2.22
crystal_system: amorphous
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its royal past and fiery birth have earned it a modern name as a talisman of willpower.
care_tips: >-
  The satin skin is the work of desert wind and much of its value. Never polish it, and handle it
  over something soft.
origins: [Egypt]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Moulded yellow glass, which is denser and lacks the tiny white cristobalite beads"]
similar_crystals:
  - slug: citrine
    distinction: >-
      Citrine has flat crystal faces and never holds round bubbles.
  - slug: moldavite
    distinction: >-
      Moldavite is green and sharply wrinkled, not yellow and wind-smoothed.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#EBDB8A", "#FAF3CD"]
