name: Selenite
aliases: [Selenite crystal, Maria glass, Golden selenite]
summary: Clear crystalline gypsum
description: >-
  Gypsum in clear blades and sheets, left behind by evaporating brine. Romans glazed windows with
  it, and a cave at Naica in Mexico holds beams some eleven metres long.
colours: [colourless, white, yellow]
chakra_tags: [crown, third_eye]
intention_tags: [clarity, calm, protection]
zodiac_signs: [cancer, taurus]
hardness_min: 2
hardness_max: 2
composition: CaSO₄·2H₂O
streak: white
lustres: [vitreous, pearly, silky]
transparencies: [transparent, translucent]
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
  Named from the Greek for moon, it is placed by doors and windows in the belief that it keeps a
  home peaceful.
care_tips: >-
  Keep it out of water and steamy bathrooms, because it slowly dissolves. Even a fingernail will
  leave a scratch.
origins: [Mexico, Morocco, United States, Australia, Spain]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Clear glass or acrylic, which a fingernail cannot mark"]
similar_crystals:
  - slug: satin-spar
    distinction: Satin spar, usually sold under this name, is milky and fibrous with a moving sheen.
  - slug: iceland-spar
    distinction: Iceland spar doubles print seen through it and resists a fingernail.
  - slug: clear-quartz
    distinction: Clear quartz scratches glass and never peels into sheets.
artwork:
  shape: blade
  pattern: plain
  colours: ["#F8F7F2", "#D9DEE2"]
