name: Diopside
aliases: [Black star diopside, Violane]
summary: Calcium magnesium pyroxene
description: >-
  Its blocky, nearly square prisms grow in baked limestone and in the Earth's mantle. Most are some
  shade of bottle green, but a black kind from India shows a four-rayed star.
colours: [green, black, white, purple]
chakra_tags: [heart]
intention_tags: [grounding, clarity]
zodiac_signs: [virgo]
hardness_min: 5.5
hardness_max: 6.5
composition: CaMgSi₂O₆
streak: white
lustres: [vitreous, dull]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 3.22
specific_gravity_max: 3.38
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It is sometimes called the crying stone, from a belief that it lets long-held tears go.
care_tips: >-
  Rinse off grit before you wipe it, as household dust is hard enough to haze the polish.
origins: [Pakistan, India, Canada, Italy, Russia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: epidote
    distinction: Epidote is a yellower pistachio green, with deeper grooves along its length.
  - slug: green-tourmaline
    distinction: Tourmaline is a rounded triangle in cross-section; diopside is almost square.
artwork:
  shape: column
  pattern: plain
  colours: ["#4C8A4A", "#A5C98A"]
