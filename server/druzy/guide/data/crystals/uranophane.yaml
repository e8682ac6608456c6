name: Uranophane
aliases: [Uranotile]
summary: Radioactive calcium uranium silicate
description: >-
  Tufts of lemon-yellow needles that sprout where groundwater has attacked uraninite. It also
  spreads as a waxy yellow film on granite and sandstone, and is easy to pick up unawares.
colours: [yellow]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2.5
hardness_max: 2.5
composition: Ca(UO₂)₂(SiO₃OH)₂·5H₂O
streak: yellow
lustres: [vitreous, silky, waxy]
transparencies: [translucent, transparent]
specific_gravity_min: 3.8
specific_gravity_max: 3.9
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: unknown
toxicity_rating: toxic
toxicity_note: >-
  This uranium mineral is radioactive, emits radon and has needles that break into breathable dust.
  Never touch it bare-handed or keep it where people live or children play.
properties: >-
  No tradition uses it; specialists in radioactive minerals value the bright sprays from Namibia and
  Canada.
care_tips: >-
  Fix it in a clear, sealed box with a radiation label, and make no attempt to clean the needles.
origins: [DR Congo, Namibia, Canada, United States, Germany]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: autunite
    distinction: Autunite forms square plates and fluoresces far more brightly.
  - slug: carnotite
    distinction: Carnotite is an earthy, canary-yellow powder without visible needles.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#EEDC3A", "#F8F0A0"]
