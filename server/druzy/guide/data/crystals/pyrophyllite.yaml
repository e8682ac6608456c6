name: Pyrophyllite
aliases: [Agalmatolite, Pencil stone]
summary: Soft, pearly aluminium silicate
description: >-
  It grows as golden starbursts that fan into leaves in a flame, which explains the name fire leaf.
  The compact kind has been carved into Chinese seals for centuries.
colours: [white, gold, green, brown]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 1
hardness_max: 2
composition: Al₂Si₄O₁₀(OH)₂
streak: white
lustres: [pearly, greasy, dull]
transparencies: [translucent, opaque]
specific_gravity_min: 2.65
specific_gravity_max: 2.9
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Chinese scholars treasured fine seal stones above gold, as marks of learning and good taste.
care_tips: >-
  The rays rub off like the scales of a moth's wing, so leave them untouched and unwashed.
origins: [United States, China, South Africa, Brazil]
ethical_notes: ""
ethical_sources: []
treatments: [Carvings waxed or oiled]
imitations: []
similar_crystals:
  - slug: talc
    distinction: >-
      Talc feels just as soapy but seldom forms starbursts; solid pieces need a chemical test.
  - slug: astrophyllite
    distinction: >-
      Astrophyllite's stars are darker bronze and too hard for a fingernail.
artwork:
  shape: cluster
  pattern: striped
  colours: ["#DDC794", "#F6EFDC"]
