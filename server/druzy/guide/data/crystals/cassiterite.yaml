name: Cassiterite
aliases: [Tinstone, Wood tin, Stream tin]
summary: Tin oxide
description: >-
  The ore that made the Bronze Age possible, and kept Cornwall mining for some 4,000 years. Its
  brilliant brown-black crystals are often twinned into elbows and are almost as heavy as iron.
colours: [black, brown, yellow]
chakra_tags: [root]
intention_tags: [grounding]
zodiac_signs: [sagittarius]
hardness_min: 6
hardness_max: 7
composition: SnO₂
streak: white
lustres: [adamantine, greasy, metallic]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 6.85
specific_gravity_max: 7.1
crystal_system: tetragonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Alchemists assigned tin to Jupiter, so its ore is sometimes kept as a token of good judgement.
care_tips: >-
  The crystals wash well, but dry any sulfides in the matrix quickly. Its weight calls for a sturdy
  stand.
origins: [Bolivia, China, United Kingdom, Portugal, DR Congo]
ethical_notes: >-
  The US Department of Labor lists cassiterite from DR Congo as produced with both child and forced
  labour (2023 data). The listing names the country, not any seller, and does not cover other
  origins.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: []
imitations: []
similar_crystals:
  - slug: wolframite
    distinction: Wolframite splits into flat blades and leaves a dark streak; cassiterite's is pale.
  - slug: sphalerite
    distinction: Sphalerite is much softer and lighter.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#3A281E", "#120D0A"]
