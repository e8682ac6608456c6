name: Thulite
aliases: [Pink zoisite, Rosaline]
summary: Pink manganese-bearing zoisite
description: >-
  Manganese turns zoisite a raspberry-yoghurt pink, usually flecked with white quartz or calcite. It
  was found in Telemark in 1820 and named after Thule, the far north of classical legend.
colours: [pink, red, white]
chakra_tags: [heart]
intention_tags: [joy, love, confidence]
zodiac_signs: [taurus, gemini]
hardness_min: 6
hardness_max: 6.5
composition: Ca₂(Al,Mn)₃(SiO₄)(Si₂O₇)O(OH)
streak: white
lustres: [vitreous, pearly, dull]
transparencies: [opaque, translucent]
specific_gravity_min: 3.1
specific_gravity_max: 3.36
crystal_system: orthorhombic
magnetism: none
variety_of: Zoisite
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Shy performers carry it, as it is thought to coax them into enjoying the spotlight.
care_tips: >-
  White patches may be calcite, which pits in acidic jewellery dips, so stay with ordinary soap.
origins: [Norway, Australia, Austria, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: rhodonite
    distinction: Rhodonite is heavier and typically veined with black.
  - slug: rhodochrosite
    distinction: Rhodochrosite is much softer and banded instead of grainy.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#DD6684", "#F7DADF"]
