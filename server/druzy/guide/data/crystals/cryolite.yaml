name: Cryolite
aliases: [Greenland spar, Kryolite]
summary: Sodium aluminium fluoride
description: >-
  This icy-looking mineral bends light almost exactly as water does. Its one great deposit, at
  Ivittuut in Greenland, supplied the early aluminium industry and was worked out by 1987.
colours: [white, colourless, brown, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2.5
hardness_max: 3
composition: Na₃AlF₆
streak: white
lustres: [vitreous, greasy, pearly]
transparencies: [translucent, transparent]
specific_gravity_min: 2.95
specific_gravity_max: 3
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It is slightly soluble and releases fluoride. Do not breathe the dust, keep it from acids and wash
  your hands.
properties: >-
  Collectors value it as a piece of history, a mineral whose only large mine has been emptied.
care_tips: >-
  Resist the old trick of making it vanish in a glass of water, which slowly etches it. A dry brush
  will do.
origins: [Greenland, Canada, United States, Russia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: milky-quartz
    distinction: Milky quartz scratches glass, while a steel pin easily marks cryolite.
artwork:
  shape: cubes
  pattern: cloudy
  colours: ["#F1F3F2", "#B9AFA3"]
