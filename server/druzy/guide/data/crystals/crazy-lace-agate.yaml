name: Crazy lace agate
aliases: [Mexican lace agate, Laughter stone, Crazy agate, Mexican agate]
summary: Agate with frilled bands
description: >-
  Loops, eyes and zigzags of cream, red and ochre crowd every slice. Unlike most agates it formed in
  limestone, in the hills of Chihuahua in northern Mexico.
colours: [multicolour, white, red, yellow]
chakra_tags: [sacral, solar_plexus]
intention_tags: [joy, confidence]
zodiac_signs: [gemini]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [waxy, vitreous]
transparencies: [opaque, translucent]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its giddy pattern has earned it a reputation for bringing laughter and good company.
care_tips: >-
  An old toothbrush and soapy water will clear the little crystal pockets that hide among the
  frills.
origins: [Mexico]
ethical_notes: ""
ethical_sources: []
treatments: ["Often dyed blue, purple or hot pink for beads"]
imitations: []
similar_crystals:
  - slug: botswana-agate
    distinction: Botswana agate has calm, parallel bands in grey and pink rather than tight frills.
  - slug: ocean-jasper
    distinction: Ocean jasper is dotted with separate orbs and usually has some green.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#EBD3A8", "#B8482E"]
