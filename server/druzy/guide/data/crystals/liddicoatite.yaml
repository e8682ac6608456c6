name: Liddicoatite
aliases: [Fluor-liddicoatite, Liddicoatite tourmaline]
summary: Colour-zoned calcium tourmaline
description: >-
  From outside the crystals look almost black. Sliced, they reveal nested triangles and three-armed
  stars of pink and green, each line marking a change in the fluid that fed them.
colours: [multicolour, pink, green, brown]
chakra_tags: [heart]
intention_tags: [creativity, joy]
zodiac_signs: [libra]
hardness_min: 7
hardness_max: 7.5
composition: Ca(Li₂Al)Al₆(Si₆O₁₈)(BO₃)₃(OH)₃F
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3
specific_gravity_max: 3.1
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  With so many colours in one crystal, it is taken by some as an emblem of a many-sided life.
care_tips: >-
  Thin slices snap like biscuits. Stand yours in a padded frame and light it from behind with a cool
  LED.
origins: [Madagascar, Vietnam]
ethical_notes: ""
ethical_sources: []
treatments: [Slices often strengthened with resin]
imitations: []
similar_crystals:
  - slug: watermelon-tourmaline
    distinction: >-
      Watermelon tourmaline has one pink core and a green rind, without the many fine triangles.
artwork:
  shape: slice
  pattern: striped
  colours: ["#C93A6E", "#3C8456"]
