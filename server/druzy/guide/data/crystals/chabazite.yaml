name: Chabazite
aliases: [Phacolite, Acadialite]
summary: Zeolite with cube-like crystals
description: >-
  Its crystals look like sugar cubes pushed very slightly out of square. Inside is a framework of
  pores so uniform that it sorts molecules by size, and experiments on it led to the term molecular
  sieve.
colours: [white, pink, orange, colourless]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 4
hardness_max: 5
composition: (Ca,K₂,Na₂)₂Al₄Si₈O₂₄·12H₂O
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.05
specific_gravity_max: 2.2
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Zeolite enthusiasts especially like the salmon-coloured crystals from the cliffs of Nova Scotia.
care_tips: >-
  Heat drives out its water and can craze the crystals, so let it dry naturally after a quick rinse.
origins: [Canada, Czechia, India, Australia, Iceland]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: calcite
    distinction: Calcite's rhombs lean much more, and fizz in acid.
  - slug: fluorite
    distinction: Fluorite's cubes are truly square and half as heavy again.
artwork:
  shape: cubes
  pattern: plain
  colours: ["#F0C2A4", "#FAF0E6"]
