name: Natrolite
aliases: []
summary: Sodium zeolite in slender prisms
description: >-
  It bristles from hollows in volcanic rock like a white sea urchin. Look closely and each spine is
  a square rod, capped with a very low pyramid.
colours: [white, colourless, yellow, pink]
chakra_tags: [crown, third_eye]
intention_tags: [intuition]
zodiac_signs: []
hardness_min: 5
hardness_max: 5.5
composition: Na₂Al₂Si₃O₁₀·2H₂O
streak: white
lustres: [vitreous, silky]
transparencies: [transparent, translucent]
specific_gravity_min: 2.2
specific_gravity_max: 2.26
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Fine needles can lodge in skin like splinters of glass. Solid and polished pieces are harmless to
  hold.
properties: >-
  Some meditators prize the thick Russian crystals, which they believe lift the mind to a rarefied
  state.
care_tips: >-
  Never pack a spray in cotton wool, which tangles and pulls out needles. Acid turns the crystals to
  jelly.
origins: [Russia, Czechia, Canada, India, Germany]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: scolecite
    distinction: >-
      Scolecite's crystals are flattened with slanting tips, not square with a pyramid.
  - slug: mesolite
    distinction: >-
      Mesolite tends to be longer and finer, almost like hair.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#F8F6F0", "#D9D2C4"]
