name: Ajoite
aliases: [Ajoite in quartz]
summary: Blue-green copper silicate
description: >-
  Named after Ajo in Arizona, but coveted for the turquoise wisps that it leaves inside quartz from
  Musina, South Africa. On its own it makes only soft crusts of tiny blades.
colours: [blue, green]
chakra_tags: [throat, heart]
intention_tags: [calm, communication, love]
zodiac_signs: [virgo]
hardness_min: 3.5
hardness_max: 3.5
composition: (K,Na)Cu₇AlSi₉O₂₄(OH)₆·3H₂O
streak: white
lustres: [vitreous]
transparencies: [translucent]
specific_gravity_min: 2.96
specific_gravity_max: 2.96
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Exposed crusts contain copper, so wash your hands and raise no dust. Wisps sealed in quartz cannot
  be touched.
properties: >-
  Modern lore treats it as a stone of forgiveness, said to help hard truths come out kindly.
care_tips: >-
  Quartz with ajoite inside can be rinsed briefly. Bare crusts are soft and should only be puffed
  with air.
origins: [South Africa, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Host quartz polished to show the inclusions]
imitations: ["Crackled quartz dyed turquoise, with colour only along the cracks"]
similar_crystals:
  - slug: chrysocolla
    distinction: >-
      Chrysocolla in quartz looks like solid blotches, whereas ajoite forms feathery veils.
artwork:
  shape: point
  pattern: cloudy
  colours: ["#6FD0CB", "#E8F5F2"]
