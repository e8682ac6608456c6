name: Spessartine
aliases: [Spessartite, Mandarin garnet, Spessartine garnet, Orange garnet]
summary: Orange manganese garnet
description: >-
  Manganese makes this garnet orange, and added iron pushes it towards red-brown. Chinese specimens
  scatter hundreds of tiny, glittering crystals over smoky quartz and feldspar.
colours: [orange, red, brown]
chakra_tags: [sacral, solar_plexus]
intention_tags: [creativity, confidence, joy]
zodiac_signs: [capricorn, aquarius]
hardness_min: 6.5
hardness_max: 7.5
composition: Mn₃Al₂(SiO₄)₃
streak: white
lustres: [vitreous, resinous]
transparencies: [transparent, translucent]
specific_gravity_min: 4.12
specific_gravity_max: 4.2
crystal_system: cubic
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Artists are its natural owners in crystal lore, which credits it with the daring to show
  unfinished ideas.
care_tips: >-
  The garnets are sturdy but can pop off their matrix, so swish clusters in water instead of
  scrubbing them.
origins: [China, Namibia, Nigeria, Tanzania, Brazil]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Orange cubic zirconia, which a strong magnet does not attract"]
similar_crystals:
  - slug: hessonite
    distinction: Hessonite looks treacly inside under a lens and is less dense.
  - slug: citrine
    distinction: Citrine is far lighter and ignores a neodymium magnet.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#F2701D", "#B5330F"]
