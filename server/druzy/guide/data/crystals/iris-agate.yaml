name: Iris agate
aliases: [Rainbow agate]
summary: Agate that diffracts light
description: >-
  It looks like plain grey agate until a thin slice is held before a small, bright light. Then its
  bands, hundreds to the millimetre, spread the beam into rainbows as a compact disc does.
colours: [multicolour, grey, white, colourless]
chakra_tags: [crown]
intention_tags: [joy, change]
zodiac_signs: [gemini]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous, waxy]
transparencies: [translucent, transparent]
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
  Named after the Greek goddess who carried messages along the rainbow, it is taken as a promise of
  good news.
care_tips: >-
  Slices may be only a millimetre or two thick. Keep yours in a frame or stand, and never press on
  the middle.
origins: [United States, Indonesia, Mexico, Brazil]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Aura-coated agate, which shows its colours without backlighting"]
similar_crystals:
  - slug: agate
    distinction: Ordinary agate keeps the same colours when a torch shines through it.
  - slug: fire-agate
    distinction: Fire agate is brown and flashes in reflected light, not from behind.
artwork:
  shape: slice
  pattern: striped
  colours: ["#9FD8E0", "#F0A3CF"]
