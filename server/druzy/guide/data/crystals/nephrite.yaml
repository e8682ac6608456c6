name: Nephrite
aliases:
  - Nephrite jade
  - Pounamu
  - New Zealand greenstone
  - Hetian jade
  - Mutton fat jade
  - Canadian jade
summary: The tough, fibrous jade
description: >-
  Its fibres are felted so tightly that it is harder to break than diamond, though far easier to
  scratch. This is the jade of ancient China and of Māori adzes and pendants.
colours: [green, white, black, brown]
chakra_tags: [heart]
intention_tags: [abundance, protection, calm]
zodiac_signs: [taurus, libra]
hardness_min: 6
hardness_max: 6.5
composition: Ca₂(Mg,Fe)₅Si₈O₂₂(OH)₂
streak: white
lustres: [greasy, waxy, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.9
specific_gravity_max: 3.03
crystal_system: monoclinic
magnetism: none
variety_of: Actinolite
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Māori tradition holds that a piece should be given, and that it gains standing each time it is
  handed down.
care_tips: >-
  Everyday wear suits it, and soap does no harm. Rough can carry asbestos-like fibres, so never saw
  or sand it dry.
origins: [Canada, China, New Zealand, Russia]
ethical_notes: ""
ethical_sources: []
treatments: [Waxed, Dyed to fake a russet river skin]
imitations: ["Serpentine sold as new jade, which a knife scratches", Milky glass with bubbles]
similar_crystals:
  - slug: jadeite
    distinction: >-
      Jadeite is heavier and glassier, with a sugary grain instead of an oily smoothness.
  - slug: serpentine
    distinction: >-
      Serpentine is lighter and gives way to a steel point.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#3F7443", "#86AC6E"]
