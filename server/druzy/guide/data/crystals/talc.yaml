name: Talc
aliases: [French chalk]
summary: The softest mineral
description: >-
  Number 1 on the Mohs scale. Its sheets are held together so weakly that they slide apart under a
  fingertip, which gives the pale green, pearly flakes their greasy feel.
colours: [white, green, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 1
hardness_max: 1
composition: Mg₃Si₄O₁₀(OH)₂
streak: white
lustres: [pearly, greasy, dull]
transparencies: [translucent, opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.83
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Natural talc may be intergrown with asbestos. Never powder a specimen or use it on skin, and avoid
  breathing its dust.
properties: >-
  It is more useful than mystical: tailors mark cloth with it, and every hardness kit begins with a
  piece.
care_tips: >-
  Even a brush leaves tracks on it. Let it live in its own box and lift it as seldom as you can.
origins: [China, India, Brazil, France, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: pyrophyllite
    distinction: Pyrophyllite feels the same but often grows in radiating, golden stars.
  - slug: muscovite
    distinction: Muscovite flakes spring back when bent, while talc stays bent.
artwork:
  shape: blade
  pattern: cloudy
  colours: ["#E6EEE0", "#B5CDB2"]
