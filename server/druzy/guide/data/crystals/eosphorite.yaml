name: Eosphorite
aliases: []
summary: Manganese aluminium phosphate
description: >-
  Named from the Greek for dawn-bearer, it forms sprays of pinkish-brown blades in granite
  pegmatites. Brazil's best pieces perch on rare crystals of rose quartz.
colours: [brown, pink, orange]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5
hardness_max: 5
composition: MnAl(PO₄)(OH)₂·H₂O
streak: white
lustres: [vitreous, resinous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.06
specific_gravity_max: 3.08
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It contains manganese, so avoid breathing dust from broken crystals and wash your hands.
properties: >-
  Pegmatite collectors seek it out for neat, unbroken fans, and pay most for those that are truly
  pink.
care_tips: >-
  The blades join at one narrow point and part from it easily. Clean the spray with a puffer, not
  with your fingers.
origins: [Brazil, United States, Pakistan]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: stilbite
    distinction: Stilbite sheaves are pearlier, softer and noticeably lighter.
artwork:
  shape: blade
  pattern: plain
  colours: ["#C98560", "#EDBBA0"]
