name: Phosphosiderite
aliases: [Metastrengite]
summary: Orchid-purple iron phosphate
description: >-
  The orchid colour looks dyed but is natural, usually threaded with buttery yellow veins. Crystals
  are tiny and rare, so what you see in shops is cut from solid nodules.
colours: [purple, pink]
chakra_tags: [heart, third_eye, crown]
intention_tags: [calm, sleep]
zodiac_signs: [pisces, virgo]
hardness_min: 3.5
hardness_max: 4
composition: FePO₄·2H₂O
streak: white
lustres: [vitreous, resinous, waxy]
transparencies: [opaque, translucent]
specific_gravity_min: 2.74
specific_gravity_max: 2.76
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: unknown
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A newcomer to crystal shops, it is offered as a stone of hope and of winding down at the day's
  end.
care_tips: >-
  Lotions darken it and door handles scuff it, which makes earrings a wiser choice than a ring.
origins: [Chile, Argentina, Peru, Portugal, Germany]
ethical_notes: ""
ethical_sources: []
treatments: [Often stabilised with resin]
imitations: [Dyed magnesite or quartzite]
similar_crystals:
  - slug: lepidolite
    distinction: >-
      Lepidolite twinkles with flakes of mica.
  - slug: sugilite
    distinction: >-
      Sugilite is a darker grape purple, often with black, and is much harder.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#BE8BCB", "#EBD9A8"]
