name: Crackle quartz
aliases: [Cracked quartz, Fire and ice quartz, Quench-crackled quartz, Rubasse]
summary: Heat-shocked quartz
description: >-
  Clear quartz is heated and plunged into cold water, which fills it with glittering fractures. Dye
  is often drawn into the cracks, a trick that gem fakers have used since antiquity.
colours: [colourless, pink, blue, multicolour]
chakra_tags: [crown]
intention_tags: [joy, change]
zodiac_signs: []
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.63
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Some keep it as a reminder that a thing can be cracked right through and catch more light because
  of it.
care_tips: >-
  It breaks far more easily than whole quartz, so avoid drops and hot water. Soaking pulls the
  colour out of dyed pieces.
origins: [Brazil, China, India]
ethical_notes: ""
ethical_sources: []
treatments: [Always heated and quenched, Often dyed]
imitations: ["Crackled glass, which may hold round bubbles"]
similar_crystals:
  - slug: clear-quartz
    distinction: Natural fractures are few and scattered, not an even web through the whole stone.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#8FD0F0", "#FFFFFF"]
