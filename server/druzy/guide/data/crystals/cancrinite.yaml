name: Cancrinite
aliases: []
summary: Carbonate-bearing feldspathoid
description: >-
  It makes egg-yolk yellow and orange patches in syenite, often right beside blue sodalite.
  Unusually for a silicate it contains carbonate, and it is named after a Russian finance minister,
  Georg von Cancrin.
colours: [yellow, orange, white, pink]
chakra_tags: [solar_plexus]
intention_tags: [confidence]
zodiac_signs: []
hardness_min: 5
hardness_max: 6
composition: Na₆Ca₂Al₆Si₆O₂₄(CO₃)₂·2H₂O
streak: white
lustres: [vitreous, greasy, pearly]
transparencies: [translucent, opaque]
specific_gravity_min: 2.42
specific_gravity_max: 2.51
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Seldom mentioned in crystal lore, it is occasionally recommended as a token of perseverance.
care_tips: >-
  Acid cleaners eat into it, so use only a damp cloth on cabochons and slabs.
origins: [Russia, Canada, Norway, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: orange-calcite
    distinction: Orange calcite is far softer and a little heavier.
  - slug: scapolite
    distinction: Yellow scapolite is usually clearer and forms square prisms.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#EDB033", "#F5E3B8"]
