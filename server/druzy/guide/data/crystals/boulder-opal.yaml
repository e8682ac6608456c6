name: Boulder opal
aliases: [Queensland boulder opal, Yowah opal, Koroit opal]
summary: Precious opal in ironstone
description: >-
  In outback Queensland, opal seeped into cracks in brown ironstone boulders. The seams are too thin
  to cut alone, so the rock stays on as a natural backing and becomes part of the picture.
colours: [brown, blue, green, multicolour]
chakra_tags: [root, throat]
intention_tags: [creativity, grounding]
zodiac_signs: [libra, scorpio]
hardness_min: 5.5
hardness_max: 6.5
composition: SiO₂·nH₂O in ironstone
streak: brown
lustres: [vitreous, dull]
transparencies: [translucent, opaque]
specific_gravity_min: 2.1
specific_gravity_max: 3
crystal_system: amorphous
magnetism: none
variety_of: Opal
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  With bright colour rooted in plain rock, it is taken as an emblem of imagination that keeps its
  feet on the ground.
care_tips: >-
  Sturdier than most opal, though the colour layer may be paper-thin. Wipe it clean and leave
  repolishing to a specialist.
origins: [Australia]
ethical_notes: ""
ethical_sources: []
treatments: [Pits filled with resin]
imitations: ["Opal glued on to ironstone, with a dead-straight join"]
similar_crystals:
  - slug: black-opal
    distinction: >-
      Black opal has a grey or black back, and is lighter than a stone backed with ironstone.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#6B4226", "#22B8D9"]
