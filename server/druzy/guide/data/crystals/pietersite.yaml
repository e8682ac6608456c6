name: Pietersite
aliases: [Tempest stone, Storm stone]
summary: Swirled, broken tiger's eye
description: >-
  Imagine tiger's eye smashed and cemented together again, so that blue and gold sheen churns in
  every direction. Sid Pieters came upon it in Namibia in 1962.
colours: [blue, gold, brown, red]
chakra_tags: [third_eye, solar_plexus]
intention_tags: [change, confidence, intuition]
zodiac_signs: [leo, sagittarius]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with amphibole fibres
streak: white
lustres: [silky, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.6
specific_gravity_max: 2.75
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Its blue patches hold asbestos fibres locked in silica. Polished stones are fine to wear, but
  avoid fibrous rough and never cut or sand it dry.
properties: >-
  Its stormy face has made it a charm for keeping your head while everything around you shifts.
care_tips: >-
  Old fractures run all through it and can part in an ultrasonic cleaner. One small spotlight shows
  the movement best.
origins: [Namibia, China]
ethical_notes: ""
ethical_sources: []
treatments: [Pits filled with resin]
imitations: []
similar_crystals:
  - slug: tigers-eye
    distinction: >-
      Tiger's eye shimmers in straight, parallel bands.
  - slug: blue-tigers-eye
    distinction: >-
      Blue tiger's eye has one orderly stripe of light instead of jumbled patches.
  - slug: tiger-iron
    distinction: >-
      Tiger iron is heavier, with layers of metallic hematite and red jasper.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#263C69", "#C48E3A"]
