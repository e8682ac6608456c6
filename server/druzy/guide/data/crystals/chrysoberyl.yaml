name: Chrysoberyl
aliases: [Yellow chrysoberyl]
summary: Beryllium aluminium oxide
description: >-
  Of the well-known natural gems, only diamond and corundum are harder. It is no kind of beryl, and
  its lime-gold crystals often grow in threes to form a six-pointed wheel.
colours: [yellow, green, gold, brown]
chakra_tags: [solar_plexus]
intention_tags: [confidence, abundance]
zodiac_signs: [leo]
hardness_min: 8.5
hardness_max: 8.5
composition: BeAl₂O₄
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.7
specific_gravity_max: 3.78
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A favourite of Victorian jewellers, it is associated with discipline and with quiet, lasting
  success.
care_tips: >-
  With no easy cleavage and a colour that holds in sun, it suits an everyday ring. Soapy water is
  all it needs.
origins: [Brazil, Sri Lanka, Madagascar, Tanzania, India]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: [Synthetic yellow sapphire or spinel]
similar_crystals:
  - slug: heliodor
    distinction: Heliodor is less brilliant and about a quarter lighter.
  - slug: peridot
    distinction: Peridot is softer, and its back facets look strongly doubled.
artwork:
  shape: column
  pattern: plain
  colours: ["#D2CB45", "#97962A"]
