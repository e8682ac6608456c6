name: Chlorite
aliases: [Chlorite group]
summary: Soft green sheet silicates
description: >-
  A family of flaky minerals that put the green in greenschist and the mossy phantoms in quartz. The
  name comes from the Greek for pale green; there is no chlorine in it.
colours: [green, black, grey]
chakra_tags: [heart]
intention_tags: [grounding, change]
zodiac_signs: [virgo]
hardness_min: 2
hardness_max: 2.5
composition: (Mg,Fe,Al)₆(Si,Al)₄O₁₀(OH)₈
streak: green
lustres: [pearly, vitreous, dull]
transparencies: [translucent, opaque]
specific_gravity_min: 2.6
specific_gravity_max: 3.3
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  In modern practice it stands for renewal and for feeling at home in the natural world.
care_tips: >-
  Surface coatings rub off under a brush, so decide whether you want the green before cleaning a
  crystal.
origins: [Switzerland, Austria, Brazil, Pakistan, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: fuchsite
    distinction: Fuchsite is a brighter, more glittery green, and its flakes spring back when bent.
  - slug: talc
    distinction: Talc is paler, softer still and feels soapy.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#4B7049", "#223A27"]
