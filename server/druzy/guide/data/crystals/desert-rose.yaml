name: Desert rose
aliases: [Sand rose, Gypsum rose, Selenite rose, Desert rose selenite, Sahara rose]
summary: Sandy gypsum rosette
description: >-
  As salty groundwater evaporates under desert sand, gypsum blades fan out like petals and trap the
  grains around them. Each rose takes the colour of the dune it grew in.
colours: [brown, white, orange]
chakra_tags: [root, crown]
intention_tags: [clarity, protection, confidence]
zodiac_signs: [taurus, capricorn]
hardness_min: 2
hardness_max: 2
composition: CaSO₄·2H₂O with sand
streak: white
lustres: [dull, pearly, vitreous]
transparencies: [opaque, translucent]
specific_gravity_min: 2.3
specific_gravity_max: 2.4
crystal_system: monoclinic
magnetism: none
variety_of: Gypsum
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Shop lore gives every rose its own guardian spirit, and it is a common gift for someone getting
  through lean times.
care_tips: >-
  Water loosens the sand and softens the petals. Flick dust away with a dry paintbrush and keep it
  out of the bathroom.
origins: [Mexico, Tunisia, Morocco, Algeria, Saudi Arabia]
ethical_notes: ""
ethical_sources: []
treatments: [Petal edges whitened with a flame, Small rosettes glued into clusters]
imitations: []
similar_crystals:
  - slug: barite
    distinction: Barite roses are much heavier, with thick, rounded petals that resist a fingernail.
artwork:
  shape: cluster
  pattern: speckled
  colours: ["#CFA276", "#F3E4CE"]
