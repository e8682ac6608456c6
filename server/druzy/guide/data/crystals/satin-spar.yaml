name: Satin spar
aliases:
  - Satin spar selenite
  - Satin spar gypsum
  - Fibrous gypsum
  - Selenite wand
  - Selenite tower
  - Peach selenite
summary: Silky fibrous gypsum
description: >-
  Most white wands, towers and lamps sold as selenite are really this fibrous form of gypsum. It
  grows across veins in parallel threads, which carry a band of light as you tilt it.
colours: [white, orange]
chakra_tags: [crown]
intention_tags: [calm, clarity, sleep]
zodiac_signs: [cancer, taurus]
hardness_min: 2
hardness_max: 2
composition: CaSO₄·2H₂O
streak: white
lustres: [silky, pearly]
transparencies: [translucent]
specific_gravity_min: 2.31
specific_gravity_max: 2.33
crystal_system: monoclinic
magnetism: none
variety_of: Gypsum
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Plates and bowls of it serve in a popular ritual, where other stones are left on top overnight to
  be cleansed.
care_tips: >-
  Water eats away the gloss, so a dry cloth is all it should meet. Wipe with the grain, as raw
  sticks shed splinters.
origins: [Morocco, United Kingdom, Russia, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Waxed or oiled, Sometimes dyed]
imitations: []
similar_crystals:
  - slug: selenite
    distinction: True selenite is clear like window glass and splits into sheets, not fibres.
  - slug: ulexite
    distinction: Polished ulexite lifts a sharp image of print to its top face and feels lighter.
artwork:
  shape: column
  pattern: striped
  colours: ["#FAF8F2", "#DDD8CC"]
