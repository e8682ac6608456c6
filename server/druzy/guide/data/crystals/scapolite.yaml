name: Scapolite
aliases: [Wernerite, Marialite, Meionite]
summary: Sodium calcium aluminosilicate
description: >-
  Square, grooved prisms from marble and other altered rocks, ranging from woody grey to clear honey
  and violet. Some dull Canadian pieces blaze yellow under an ultraviolet lamp.
colours: [yellow, purple, white, grey]
chakra_tags: [third_eye]
intention_tags: [change, clarity]
zodiac_signs: [taurus]
hardness_min: 5.5
hardness_max: 6
composition: Na₄Al₃Si₉O₂₄Cl to Ca₄Al₆Si₆O₂₄CO₃
streak: white
lustres: [vitreous, pearly, resinous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 2.5
specific_gravity_max: 2.78
crystal_system: tetragonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Recent crystal writers cast it as a stone of self-discipline, for anyone trying to drop an old
  habit.
care_tips: >-
  Deep purple stones may be irradiated and can fade in daylight. Earrings suit its modest hardness
  better than rings.
origins: [Tanzania, Afghanistan, Madagascar, Canada, Myanmar]
ethical_notes: ""
ethical_sources: []
treatments: [Irradiated to purple]
imitations: []
similar_crystals:
  - slug: amethyst
    distinction: Amethyst crystals are six-sided, where scapolite is square or eight-sided.
  - slug: citrine
    distinction: Citrine is harder, has no cleavage and does not fluoresce.
artwork:
  shape: column
  pattern: plain
  colours: ["#E6C65A", "#A888C9"]
