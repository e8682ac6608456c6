name: Enhydro quartz
aliases: [Enhydro, Water bubble quartz, Enhydro crystal]
summary: Quartz with trapped water
description: >-
  As the crystal grew it sealed in a drop of the fluid around it, which shrank on cooling and left a
  bubble. Tilt the stone and the bubble slides along like the one in a spirit level.
colours: [colourless, grey, purple]
chakra_tags: [crown, sacral]
intention_tags: [change, intuition]
zodiac_signs: [cancer, pisces]
hardness_min: 7
hardness_max: 7
composition: SiO₂ with fluid inclusions
streak: white
lustres: [vitreous]
transparencies: [transparent]
specific_gravity_min: 2.63
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The ancient water inside is taken as a symbol of feelings kept safe, and of staying fluid in a
  hard place.
care_tips: >-
  Freezing or strong heat can burst it from within. Keep it at room temperature and avoid posting it
  in midwinter.
origins: [Brazil, China, Namibia, Madagascar, Mexico]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Drilled and refilled quartz, with a glued plug"]
similar_crystals:
  - slug: clear-quartz
    distinction: Specks in ordinary quartz stay put when you rock the crystal under a lamp.
artwork:
  shape: point
  pattern: speckled
  colours: ["#EAF3F7", "#9CC7DE"]
