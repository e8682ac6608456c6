name: Cavansite
aliases: []
summary: Calcium vanadium silicate
description: >-
  Electric-blue pompoms, seldom bigger than a grape, sit on pale stilbite from the quarries of
  Wagholi near Pune. The name is its recipe in brief: calcium, vanadium, silicate.
colours: [blue]
chakra_tags: [third_eye, throat]
intention_tags: [intuition, communication]
zodiac_signs: [aquarius]
hardness_min: 3
hardness_max: 4
composition: Ca(VO)Si₄O₁₀·4H₂O
streak: blue
lustres: [vitreous, pearly]
transparencies: [transparent, translucent]
specific_gravity_min: 2.21
specific_gravity_max: 2.33
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Vanadium gives it its colour and makes the dust unwise to breathe. Wash your hands if any crystals
  crumble.
properties: >-
  Known only since the 1960s, it has been adopted as a stone for flashes of insight.
care_tips: >-
  The rosettes pop off their matrix very easily, so never wrap one in cotton wool or tissue.
origins: [India, United States, New Zealand]
ethical_notes: ""
ethical_sources: []
treatments: [Rosettes sometimes glued on to matrix]
imitations: []
similar_crystals:
  - slug: pentagonite
    distinction: Pentagonite grows in longer, spikier sprays, with twins like five-pointed stars.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#128BD6", "#EDE6D8"]
