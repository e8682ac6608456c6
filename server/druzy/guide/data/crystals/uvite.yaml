name: Uvite
aliases: [Uvite tourmaline, Fluor-uvite]
summary: Calcium magnesium tourmaline
description: >-
  A tourmaline that makes squat, glossy buttons instead of long pencils. It is named after Uva
  province in Sri Lanka, though the best green and wine-red crystals sit on magnesite from Brumado,
  Brazil.
colours: [green, brown, red, black]
chakra_tags: [heart, root]
intention_tags: [grounding]
zodiac_signs: []
hardness_min: 7
hardness_max: 7.5
composition: CaMg₃(Al₅Mg)(Si₆O₁₈)(BO₃)₃(OH)₄
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 2.97
specific_gravity_max: 3.14
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Mostly a collector's tourmaline, it is sometimes kept as a token of care for woods and wild
  places.
care_tips: >-
  The clear magnesite around it is much softer than the uvite, so clean the piece as gently as that
  requires.
origins: [Brazil, Sri Lanka, Myanmar, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: dravite
    distinction: >-
      Dravite tends to be longer and browner, but only analysis separates them for certain.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#2F7A48", "#7A3A2A"]
