name: Shattuckite
aliases: []
summary: Blue copper silicate
description: >-
  An intense blue copper mineral that grows as felted needles and small, velvety balls. Named after
  Arizona's Shattuck mine, it is usually polished in a mix with malachite, chrysocolla and quartz.
colours: [blue, green]
chakra_tags: [throat, third_eye]
intention_tags: [communication, intuition]
zodiac_signs: [aquarius, sagittarius]
hardness_min: 3.5
hardness_max: 3.5
composition: Cu₅(SiO₃)₄(OH)₂
streak: blue
lustres: [silky, dull, vitreous]
transparencies: [opaque, translucent]
specific_gravity_min: 3.8
specific_gravity_max: 4.1
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Copper makes its powder harmful to inhale or swallow. Leave cutting to a wet saw and clean your
  hands after sorting rough.
properties: >-
  Card readers and mediums favour it, holding that it helps them put an impression into honest
  words.
care_tips: >-
  Soft blue patches absorb lotion and darken, so handle it with clean hands and buff it dry.
origins: [Namibia, DR Congo, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Stabilised with resin]
imitations: []
similar_crystals:
  - slug: chrysocolla
    distinction: Chrysocolla is a greener blue and noticeably lighter.
  - slug: azurite
    distinction: Azurite is a darker navy and often forms glassy crystals.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#2568C4", "#3DB2B0"]
