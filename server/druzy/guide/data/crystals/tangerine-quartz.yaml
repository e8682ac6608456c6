name: Tangerine quartz
aliases: [Orange quartz]
summary: Quartz with an orange coating
description: >-
  Clear points that lay in iron-rich water and came out with a thin orange skin of iron oxide. A
  chipped base gives the secret away, as the crystal is colourless inside.
colours: [orange]
chakra_tags: [sacral]
intention_tags: [creativity, joy, energy]
zodiac_signs: [leo, libra]
hardness_min: 7
hardness_max: 7
composition: SiO₂ with an iron oxide coating
streak: white
lustres: [vitreous]
transparencies: [translucent, transparent]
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
  Playfulness and curiosity are the qualities that crystal tradition hangs on its fruity colour.
care_tips: >-
  Plain water is enough. Rust removers, acids and polishing will all strip off the colour that you
  paid for.
origins: [Brazil, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Tangerine aura quartz, with an artificial metallic shimmer"]
similar_crystals:
  - slug: citrine
    distinction: Citrine is coloured right through, even on a broken surface.
  - slug: golden-healer-quartz
    distinction: Golden healer is yellower, with iron films inside its cracks too.
artwork:
  shape: point
  pattern: cloudy
  colours: ["#F08A3C", "#FAD2A6"]
