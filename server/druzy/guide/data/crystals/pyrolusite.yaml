name: Pyrolusite
aliases: [Polianite]
summary: Sooty manganese dioxide
description: >-
  It ranges from hard, steely needles to masses soft enough to blacken your fingers. Cave artists
  drew with it, and glassmakers called it their soap because it washed the green out of glass.
colours: [black, grey, silver]
chakra_tags: [root]
intention_tags: [change, protection]
zodiac_signs: []
hardness_min: 2
hardness_max: 6.5
composition: MnO₂
streak: black
lustres: [metallic, dull]
transparencies: [opaque]
specific_gravity_min: 4.4
specific_gravity_max: 5.06
crystal_system: tetragonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Breathing manganese dust can harm the nervous system. Keep powdery pieces covered and wash the
  black off your hands.
properties: >-
  That knack for clearing glass lies behind its modern image as a stone that clears a bad
  atmosphere.
care_tips: >-
  The glittering needles crush to soot at a touch. House it apart from pale specimens, which it will
  smudge.
origins: [Morocco, Germany, United States, Brazil, South Africa]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: manganite
    distinction: >-
      Manganite has stouter prisms and a brown streak.
  - slug: stibnite
    distinction: >-
      Stibnite's blades are longer and brighter; it is toxic, so compare by eye.
artwork:
  shape: cluster
  pattern: striped
  colours: ["#2B2C30", "#8A8E96"]
