name: Aurichalcite
aliases: []
summary: Zinc copper carbonate
description: >-
  Tufts of sky-blue needles, as fine as velvet pile, grow on rusty rock where zinc and copper ores
  weather together. It holds both ingredients of brass, and its name recalls the ancient alloy
  orichalcum.
colours: [blue, green]
chakra_tags: [throat]
intention_tags: [calm]
zodiac_signs: [aquarius]
hardness_min: 1
hardness_max: 2
composition: (Zn,Cu)₅(CO₃)₂(OH)₆
streak: blue
lustres: [silky, pearly]
transparencies: [transparent, translucent]
specific_gravity_min: 3.64
specific_gravity_max: 3.96
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  The loose needles contain copper and zinc. Do not breathe them in, and wash your hands after
  moving it.
properties: >-
  A few modern writers tie it to serenity, though most owners simply love the colour.
care_tips: >-
  One fingertip flattens the tufts permanently. Hold only the matrix and keep it under a lid.
origins: [Mexico, United States, Greece, Namibia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: rosasite
    distinction: Rosasite makes firm, smooth little balls instead of feathery tufts.
  - slug: cyanotrichite
    distinction: Cyanotrichite is a deeper azure, with no hint of green.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#74D3D6", "#B0773F"]
