name: Scolecite
aliases: [Skolezite]
summary: White calcium zeolite
description: >-
  Sprays of slender white prisms burst from gas cavities in India's basalt. The name is from the
  Greek for worm, because a needle curls up when held in a blowpipe flame.
colours: [white, colourless, pink]
chakra_tags: [crown, third_eye]
intention_tags: [sleep, calm]
zodiac_signs: [capricorn]
hardness_min: 5
hardness_max: 5.5
composition: CaAl₂Si₃O₁₀·3H₂O
streak: white
lustres: [vitreous, silky]
transparencies: [translucent, transparent, opaque]
specific_gravity_min: 2.16
specific_gravity_max: 2.4
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A smooth palm stone on the bedside table is believed to invite quiet nights and memorable dreams.
care_tips: >-
  Hold a spray by its base and clean it with a puffer, since the brittle tips snag on cloth and can
  prick.
origins: [India, Iceland, Brazil]
ethical_notes: ""
ethical_sources: []
treatments: [Broken sprays repaired with glue]
imitations: []
similar_crystals:
  - slug: mesolite
    distinction: >-
      Mesolite needles are finer, almost like hair, while scolecite is stouter and flattened.
  - slug: natrolite
    distinction: Natrolite prisms are square, with low pyramid tips and no V-shaped twin lines.
  - slug: satin-spar
    distinction: Satin spar has parallel fibres instead of fans, and a fingernail marks it.
artwork:
  shape: cluster
  pattern: striped
  colours: ["#FBFAF6", "#DCD9D2"]
