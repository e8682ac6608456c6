name: Beryl
aliases: [Common beryl, Green beryl]
summary: Beryllium aluminium silicate
description: >-
  Pure beryl is colourless; traces of metals turn it into emerald, aquamarine, morganite or
  heliodor. The common kind is a cloudy green, and its six-sided columns can grow as long as a bus.
colours: [green, yellow, white, blue]
chakra_tags: [heart, solar_plexus]
intention_tags: [clarity, confidence]
zodiac_signs: [gemini, pisces]
hardness_min: 7.5
hardness_max: 8
composition: Be₃Al₂Si₆O₁₈
streak: white
lustres: [vitreous, resinous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 2.63
specific_gravity_max: 2.92
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Medieval and Renaissance seers gazed into polished beryl, believing that it showed hidden things.
care_tips: >-
  Big crystals are often cracked across, so support both ends when you wash one. Never grind it dry,
  as the dust contains beryllium.
origins: [Brazil, Madagascar, Pakistan, United States, Namibia]
ethical_notes: ""
ethical_sources: []
treatments: [Heated to blue or irradiated to yellow]
imitations: []
similar_crystals:
  - slug: apatite
    distinction: Apatite has the same six-sided shape but a steel blade scratches it.
  - slug: clear-quartz
    distinction: >-
      Quartz is grooved across its faces and pointed; beryl is grooved lengthways and usually
      flat-topped.
artwork:
  shape: column
  pattern: cloudy
  colours: ["#A5D1AE", "#5F9E83"]
