name: Hackmanite
aliases: [Tenebrescent sodalite]
summary: Colour-changing sodalite
description: >-
  Ultraviolet light turns this sulfur-bearing sodalite from greyish white to violet, and ordinary
  light fades it back. The trick, called tenebrescence, can be repeated endlessly.
colours: [purple, pink, grey, white]
chakra_tags: [third_eye, crown]
intention_tags: [change, intuition]
zodiac_signs: [sagittarius]
hardness_min: 5.5
hardness_max: 6
composition: Na₈Al₆Si₆O₂₄(Cl,S)₂
streak: white
lustres: [vitreous, greasy]
transparencies: [translucent, opaque, transparent]
specific_gravity_min: 2.27
specific_gravity_max: 2.33
crystal_system: cubic
magnetism: none
variety_of: Sodalite
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Since its colour always comes back, it has been taken up as a token of finding yourself again.
care_tips: >-
  Do not worry if it goes pale, as a minute under a UV torch restores the violet. Wipe it clean
  instead of soaking it.
origins: [Afghanistan, Myanmar, Canada, Greenland, Russia]
ethical_notes: ""
ethical_sources: []
treatments: [Oiled or resin-filled to hide cracks]
imitations: []
similar_crystals:
  - slug: sodalite
    distinction: Ordinary sodalite is blue and looks no different after a spell under UV.
  - slug: scapolite
    distinction: Purple scapolite grows in square, grooved prisms and is heavier.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#9A62B8", "#E4DAE6"]
