name: Wavellite
aliases: []
summary: Radiating aluminium phosphate
description: >-
  Dull little balls that break open into shining green starbursts. It was discovered in Devon and
  named after a local doctor, William Wavell, but the best-known pieces come from Arkansas.
colours: [green, yellow, white]
chakra_tags: [heart]
intention_tags: [clarity, intuition]
zodiac_signs: [aquarius]
hardness_min: 3.5
hardness_max: 4
composition: Al₃(PO₄)₂(OH,F)₃·5H₂O
streak: white
lustres: [vitreous, pearly, silky]
transparencies: [translucent]
specific_gravity_min: 2.36
specific_gravity_max: 2.36
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  With every ray leading to one centre, it is thought to help a person see how the parts of a
  problem connect.
care_tips: >-
  Sweep dust outwards from the middle of each wheel with a soft brush, so that you do not lift the
  needles.
origins: [United States, United Kingdom, Bolivia, Czechia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: prehnite
    distinction: Prehnite forms larger, smoother globes and resists a knife.
  - slug: adamite
    distinction: Adamite is much heavier and often glows bright green under ultraviolet light.
artwork:
  shape: botryoidal
  pattern: striped
  colours: ["#7DB557", "#D8E8A8"]
