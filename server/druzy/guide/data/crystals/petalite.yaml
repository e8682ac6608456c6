name: Petalite
aliases: [Castorite]
summary: Lithium aluminium silicate
description: >-
  Lithium was discovered in 1817 in this modest mineral, from the Swedish island of Utö. It splits
  into leaves, hence the name, and helps ceramic cookware to survive a flame.
colours: [colourless, white, pink, grey]
chakra_tags: [crown, third_eye]
intention_tags: [calm, intuition]
zodiac_signs: [leo]
hardness_min: 6
hardness_max: 6.5
composition: LiAlSi₄O₁₀
streak: white
lustres: [vitreous, pearly]
transparencies: [transparent, translucent]
specific_gravity_min: 2.39
specific_gravity_max: 2.46
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Shops call it the stone of the angels, from a belief that it brings guardian spirits within
  earshot.
care_tips: >-
  It passes for quartz but is much more brittle, so do not let it rattle about with other stones.
origins: [Brazil, Zimbabwe, Namibia, Myanmar, Sweden]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: clear-quartz
    distinction: >-
      Quartz is a little heavier and has no flat, pearly cleavage surfaces.
  - slug: phenakite
    distinction: >-
      Phenakite is denser and hard enough to scratch quartz.
artwork:
  shape: blade
  pattern: cloudy
  colours: ["#F6F3F2", "#E8D2D8"]
