name: Morion
aliases: [Black quartz, Morion quartz]
summary: Nearly black smoky quartz
description: >-
  This is smoky quartz taken to the limit, darkened over millions of years by faint radiation from
  the surrounding granite. The crystal itself is not radioactive.
colours: [black, brown]
chakra_tags: [root]
intention_tags: [protection, grounding]
zodiac_signs: [capricorn, scorpio]
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous]
transparencies: [opaque, translucent]
specific_gravity_min: 2.65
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
  Its darkness has linked it with mourning, and it is believed to soak up ill will when placed near
  a door.
care_tips: >-
  The black is a fragile effect, not a pigment: strong heat clears it, and years of sun can thin it
  to brown.
origins: [Switzerland, Ukraine, Brazil, China, Kazakhstan]
ethical_notes: ""
ethical_sources: []
treatments: ["Clear quartz irradiated black, often leaving a white base"]
imitations: []
similar_crystals:
  - slug: black-tourmaline
    distinction: >-
      Tourmaline's grooves run along the crystal, while those on quartz run across it.
  - slug: smoky-quartz
    distinction: >-
      If you can see through it in ordinary daylight, it counts as smoky quartz.
artwork:
  shape: point
  pattern: plain
  colours: ["#1A1615", "#47382F"]
