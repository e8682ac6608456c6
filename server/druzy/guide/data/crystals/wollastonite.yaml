name: Wollastonite
aliases: [Tabular spar]
summary: White calcium silicate
description: >-
  Splintery white masses that form where hot magma bakes silica into limestone. It goes into tiles,
  paint and brake pads, and is even spread on fields to soak up carbon dioxide.
colours: [white, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 4.5
hardness_max: 5
composition: CaSiO₃
streak: white
lustres: [vitreous, pearly, silky]
transparencies: [translucent, opaque]
specific_gravity_min: 2.86
specific_gravity_max: 3.09
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It breaks into fine needles that irritate skin, eyes and lungs. Avoid rubbing fibrous pieces or
  raising dust.
properties: >-
  An industrial mineral with no real lore, it earns shelf space when it fluoresces yellow or orange.
care_tips: >-
  Keep it in a tray to catch shed splinters, and away from acids, which break it down.
origins: [China, India, United States, Mexico, Finland]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: tremolite
    distinction: >-
      Tremolite blades have a diamond-shaped section; treat any doubtful fibrous piece as asbestos.
  - slug: pectolite
    distinction: Pectolite usually radiates from points in tight, rounded sprays.
artwork:
  shape: blade
  pattern: striped
  colours: ["#F2F0EA", "#C8C6BE"]
