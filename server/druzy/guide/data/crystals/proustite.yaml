name: Proustite
aliases: [Light ruby silver, Light red silver ore]
summary: Scarlet silver arsenic sulfide
description: >-
  Fresh crystals outshine ruby, yet they are two-thirds silver by weight. Like photographic film
  they darken in the light, so museums keep their finest pieces hidden in drawers.
colours: [red]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2
hardness_max: 2.5
composition: Ag₃AsS₃
streak: red
lustres: [adamantine]
transparencies: [translucent, transparent]
specific_gravity_min: 5.55
specific_gravity_max: 5.64
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: avoid
toxicity_rating: toxic
toxicity_note: >-
  Arsenic makes up about a seventh of it. Avoid handling, wash your hands if you do, and store it
  where children cannot reach.
properties: >-
  Being shown a Chilean crystal for a minute or two is a privilege among collectors, and the nearest
  thing it has to a ritual.
care_tips: >-
  Keep it in a light-tight box and view it briefly under a dim lamp. The darkening builds up with
  every exposure.
origins: [Chile, Germany, Morocco, Czechia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Laboratory-grown crystals, sometimes faceted"]
similar_crystals:
  - slug: pyrargyrite
    distinction: >-
      Pyrargyrite is a darker, more purplish red. Both are toxic, so compare by eye.
  - slug: cinnabar
    distinction: >-
      Cinnabar is much heavier and usually forms blocky twins on white dolomite.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#C8141F", "#650A14"]
