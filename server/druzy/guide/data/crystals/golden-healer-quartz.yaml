name: Golden healer quartz
aliases: [Golden healer, Yellow hematoid quartz, Limonite quartz, Golden quartz]
summary: Quartz stained yellow by iron
description: >-
  The sunshine colour is a film of iron oxide, lying on the surface or caught in old fractures. Look
  closely and the quartz between the golden veils is perfectly colourless.
colours: [yellow, gold, colourless, orange]
chakra_tags: [solar_plexus, crown]
intention_tags: [joy, confidence, abundance]
zodiac_signs: [leo]
hardness_min: 7
hardness_max: 7
composition: SiO₂ with iron oxide films
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.65
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The name comes from New Age practice, in which it is pictured as filling a room with warm golden
  light.
care_tips: >-
  The acids that dealers use to brighten quartz would strip its colour, so give it only a mild soapy
  wash.
origins: [Brazil, Madagascar, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: [Crackled quartz dyed lemon yellow]
similar_crystals:
  - slug: citrine
    distinction: Citrine is tinted all the way through, without rusty films or patches.
  - slug: tangerine-quartz
    distinction: Tangerine quartz wears a stronger orange coat, on the outside only.
artwork:
  shape: point
  pattern: veined
  colours: ["#F6E7B4", "#DDA321"]
