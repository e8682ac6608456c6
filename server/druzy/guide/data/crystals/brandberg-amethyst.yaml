name: Brandberg amethyst
aliases: [Brandberg quartz, Goboboseb amethyst]
summary: Namibian phantom amethyst
description: >-
  Water-clear points hold drifting plumes of violet and smoke, sometimes with red hematite flecks or
  a moving bubble. Most are dug from basalt in the Goboboseb Mountains, just west of the Brandberg
  itself.
colours: [purple, colourless, grey]
chakra_tags: [crown, third_eye]
intention_tags: [intuition, clarity, change]
zodiac_signs: [pisces, aquarius]
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous]
transparencies: [transparent]
specific_gravity_min: 2.65
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Devotees read its phantoms as chapters of a life, and use it when reflecting on the past.
care_tips: >-
  Trapped water can burst a crystal if it freezes or gets hot, so keep it indoors and off the
  windowsill.
origins: [Namibia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Zoned amethyst from elsewhere, sold under the name"]
similar_crystals:
  - slug: vera-cruz-amethyst
    distinction: Vera Cruz crystals are slimmer and an even lilac, without smoky phantoms.
artwork:
  shape: point
  pattern: cloudy
  colours: ["#8B5BB8", "#DDD5E3"]
