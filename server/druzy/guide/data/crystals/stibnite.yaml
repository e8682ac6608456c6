name: Stibnite
aliases: [Antimonite, Antimony glance]
summary: Antimony sulfide
description: >-
  Sheaves of steel-bright swords that look far tougher than they are, since a fingernail can mark
  them. It is the main ore of antimony, and Japan's Ichinokawa mine gave crystals as long as an arm.
colours: [silver, grey]
chakra_tags: []
intention_tags: [change, protection]
zodiac_signs: [scorpio]
hardness_min: 2
hardness_max: 2
composition: Sb₂S₃
streak: grey
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 4.6
specific_gravity_max: 4.66
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: toxic
toxicity_note: >-
  Antimony is poisonous, and this soft mineral rubs off on fingers. Use gloves, never heat it, and
  case it away from children, pets and food.
properties: >-
  Alchemists called it the grey wolf because it devoured base metals and left gold, and made it a
  symbol of purification.
care_tips: >-
  Blades bend under light pressure and dull with fingerprints or bright light. Move it by the base,
  inside its case.
origins: [China, Romania, Japan, United States, Peru]
ethical_notes: ""
ethical_sources: []
treatments: [Broken blades glued back into clusters]
imitations: []
similar_crystals:
  - slug: galena
    distinction: Galena is blocky instead of bladed and a good deal heavier.
  - slug: pyrolusite
    distinction: Pyrolusite grows in shorter, darker fans that leave a sooty black mark.
artwork:
  shape: cluster
  pattern: striped
  colours: ["#A9B0BA", "#4A505A"]
