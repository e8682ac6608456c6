name: Purpurite
aliases: []
summary: Purple manganese phosphate
description: >-
  It never makes crystals of its own, forming instead as weather strips the lithium from an older
  mineral. The satiny royal purple is often hidden under a brown-black skin.
colours: [purple, brown, black]
chakra_tags: [crown, third_eye]
intention_tags: [confidence, communication]
zodiac_signs: [virgo]
hardness_min: 4
hardness_max: 4.5
composition: (Mn,Fe)PO₄
streak: purple
lustres: [dull, silky]
transparencies: [opaque]
specific_gravity_min: 3.2
specific_gravity_max: 3.4
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Rough pieces can shed manganese-rich powder. Do not inhale it, and wash it off your hands.
properties: >-
  Nervous public speakers carry it, trusting in its reputation for helping them find their voice.
care_tips: >-
  It may leave colour on pale fabric. Oil turns the satin surface dark, so handle it with dry
  fingers.
origins: [Namibia, United States, Portugal, Australia]
ethical_notes: ""
ethical_sources: []
treatments: [Commonly dipped in acid to brighten the purple]
imitations: []
similar_crystals:
  - slug: sugilite
    distinction: >-
      Sugilite is harder and waxier, and its streak is white.
  - slug: stichtite
    distinction: >-
      Stichtite is a pinker lilac, feels soapy and usually sits in green serpentine.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#7E3A9B", "#38203F"]
