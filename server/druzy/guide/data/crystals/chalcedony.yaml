name: Chalcedony
aliases: [Calcedony, White chalcedony, Pink chalcedony, Chalcedony rose]
summary: Microcrystalline quartz
description: >-
  Quartz spun into fibres too fine to see, which makes it tough, waxy and softly luminous. It coats
  cavities in bubbly layers like candle drips; agate, carnelian and chrysoprase are all kinds of it.
colours: [white, grey, blue, pink]
chakra_tags: [throat]
intention_tags: [calm, communication]
zodiac_signs: [cancer, sagittarius]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [waxy, vitreous, dull]
transparencies: [translucent]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Medieval lapidaries promised that it would win lawsuits; today it is linked with goodwill and
  generosity.
care_tips: >-
  It resists chips better than most gems but absorbs colour, so keep it away from ink, tea and hair
  dye.
origins: [Brazil, India, Madagascar, Türkiye, United States]
ethical_notes: ""
ethical_sources: []
treatments: ["Often dyed aqua, pink or green"]
imitations: ["Frosted glass, which chips to a shiny surface"]
similar_crystals:
  - slug: milky-quartz
    distinction: Milky quartz breaks with a glassy shine and has visible internal cracks.
  - slug: opal
    distinction: Common opal is softer and clearly lighter.
artwork:
  shape: botryoidal
  pattern: cloudy
  colours: ["#CBD3E0", "#F1EEF0"]
