name: Alabaster
aliases: [Gypsum alabaster]
summary: Fine-grained gypsum
description: >-
  Left behind by evaporating seas, it is soft enough to carve with a penknife and glows when lit
  from behind. Thin sheets glazed the windows of medieval churches in Spain and Italy.
colours: [white, orange, pink, brown]
chakra_tags: [crown]
intention_tags: [calm, creativity]
zodiac_signs: [sagittarius]
hardness_min: 1.5
hardness_max: 2
composition: CaSO₄·2H₂O
streak: white
lustres: [waxy, pearly, dull]
transparencies: [translucent, opaque]
specific_gravity_min: 2.3
specific_gravity_max: 2.35
crystal_system: monoclinic
magnetism: none
variety_of: Gypsum
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Long carved into saints and tomb figures, it is a traditional emblem of purity and a forgiving
  heart.
care_tips: >-
  Water eats its polish, so never use an alabaster bowl as a vase. Take off rings before lifting it.
origins: [Italy, Spain, United Kingdom, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Waxed or oiled, Dyed in bright colours]
imitations: ["Cast resin and stone powder, which may show mould seams"]
similar_crystals:
  - slug: marble
    distinction: A fingernail marks alabaster but not marble.
  - slug: satin-spar
    distinction: >-
      Satin spar has parallel fibres and a moving band of light; alabaster is evenly cloudy.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#F6EFE2", "#E3C9A5"]
