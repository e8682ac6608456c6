name: Analcime
aliases: [Analcite]
summary: Sodium zeolite
description: >-
  It grows in cavities in basalt as white balls with twenty-four kite-shaped faces, like bleached
  garnets. The name is Greek for weak, after the feeble static charge it takes when rubbed.
colours: [white, colourless, pink, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5
hardness_max: 5.5
composition: NaAlSi₂O₆·H₂O
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.24
specific_gravity_max: 2.29
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Collectors value its textbook geometry, above all in the big porcelain-white crystals of Mont
  Saint-Hilaire in Quebec.
care_tips: >-
  Plain water and a soft brush will do. Acids, descaler included, turn its surface to jelly.
origins: [Canada, Italy, Australia, United States, Iceland]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: leucite
    distinction: >-
      Leucite has the same shape but is dull and embedded in lava; analcime is glassy and lines
      cavities.
artwork:
  shape: cluster
  pattern: cloudy
  colours: ["#F3F0EA", "#D9C7C0"]
