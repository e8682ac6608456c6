name: Margarite
aliases: [Pearl mica]
summary: Brittle calcium mica
description: >-
  Named from the Greek for pearl, it forms shell-pink plates alongside corundum in emery deposits.
  Calcium binds its sheets so tightly that they snap where other micas bend.
colours: [pink, grey, white]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 3.5
hardness_max: 4.5
composition: CaAl₂(Al₂Si₂)O₁₀(OH)₂
streak: white
lustres: [pearly, vitreous]
transparencies: [translucent]
specific_gravity_min: 3
specific_gravity_max: 3.1
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its following is among collectors, who look for the rosy plates from the old emery mines of
  Chester, Massachusetts.
care_tips: >-
  Resist peeling it, because the leaves break off for good. Sweep dust away in the direction of the
  plates.
origins: [United States, Türkiye, Greece, Austria]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: lepidolite
    distinction: >-
      Lepidolite is more purple and softer, and a thin flake springs back when bent.
  - slug: muscovite
    distinction: >-
      Muscovite peels into clear, flexible sheets.
artwork:
  shape: blade
  pattern: cloudy
  colours: ["#E3C3C4", "#F3ECE8"]
