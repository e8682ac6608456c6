name: Brucite
aliases: [Yellow brucite, Nemalite]
summary: Magnesium hydroxide
description: >-
  Soft and waxy, it grows in veins through serpentine and marble. It was a modest white mineral
  until lemon-yellow globes from Balochistan in Pakistan made it a star of the shows in the 2010s.
colours: [yellow, white, green, blue]
chakra_tags: [solar_plexus]
intention_tags: [joy, clarity]
zodiac_signs: []
hardness_min: 2.5
hardness_max: 3
composition: Mg(OH)₂
streak: white
lustres: [waxy, pearly, vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.39
specific_gravity_max: 2.4
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: caution
toxicity_note: >-
  It can be intergrown with chrysotile asbestos, especially when fibrous. Leave any hairy matrix
  undisturbed and wash your hands.
properties: >-
  Its young lore is about flexibility, and knowing when a plan is no longer worth pursuing.
care_tips: >-
  Every bump leaves a white bruise. Keep yellow pieces in the shade, as some are reported to pale.
origins: [Pakistan, Russia, South Africa, United States, Italy]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: prehnite
    distinction: Prehnite is greener and hard enough to scratch glass.
  - slug: sulfur
    distinction: Sulfur forms sharp, resinous crystals and smells faintly of matches.
artwork:
  shape: botryoidal
  pattern: plain
  colours: ["#F2E04A", "#FAF3B4"]
