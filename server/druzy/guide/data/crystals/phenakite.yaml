name: Phenakite
aliases: [Phenacite]
summary: Beryllium silicate
description: >-
  Its name means deceiver, because it was so often taken for quartz. First recognised in the emerald
  mines of the Urals, it grows as bright, lens-shaped crystals or prisms tipped like drill bits.
colours: [colourless, white, yellow]
chakra_tags: [third_eye, crown]
intention_tags: [intuition, clarity]
zodiac_signs: [gemini]
hardness_min: 7.5
hardness_max: 8
composition: Be₂SiO₄
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.93
specific_gravity_max: 3
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Crystal workers rank it among the most intense of stones for visions, a reputation that has driven
  up its price.
care_tips: >-
  Sherry-coloured crystals can bleach within days of sunshine. Leave any cutting to a professional,
  as its dust is rich in beryllium.
origins: [Brazil, Russia, Myanmar, Nigeria, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: [Broken quartz sold under its name]
similar_crystals:
  - slug: clear-quartz
    distinction: >-
      Quartz is lighter, and its sides are lined crosswise where phenakite's are lined lengthwise.
  - slug: topaz
    distinction: >-
      Topaz is heavier and usually has one flat, cleaved end.
artwork:
  shape: column
  pattern: plain
  colours: ["#F6F7F5", "#D6DDE0"]
