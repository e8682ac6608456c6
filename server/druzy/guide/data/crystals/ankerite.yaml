name: Ankerite
aliases: [Brown spar]
summary: Calcium iron carbonate
description: >-
  An iron-rich cousin of dolomite that lines ore veins with tan, often saddle-curved rhombs.
  Prospectors watch for its rusty weathering, since it commonly keeps company with gold.
colours: [brown, yellow, white, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 3.5
hardness_max: 4
composition: Ca(Fe,Mg,Mn)(CO₃)₂
streak: white
lustres: [vitreous, pearly]
transparencies: [translucent, opaque]
specific_gravity_min: 2.93
specific_gravity_max: 3.1
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Analysed specimens are prized, because many old ankerite labels turn out to belong to iron-bearing
  dolomite.
care_tips: >-
  Dry it promptly after a rinse, as lingering damp browns the pale crystals.
origins: [Austria, Peru, United Kingdom, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: dolomite
    distinction: Dolomite stays white or pink as it weathers, though only analysis is conclusive.
  - slug: siderite
    distinction: Siderite is usually darker and about a third heavier.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#C7A36F", "#86592F"]
