name: Realgar
aliases: [Ruby of arsenic, Ruby sulphur]
summary: Red arsenic sulfide
description: >-
  These scarlet crystals from hot springs and cool ore veins are undone by light, which turns them
  to yellow powder. The same change has altered old paintings that used it as a pigment.
colours: [red, orange]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 1.5
hardness_max: 2
composition: As₄S₄
streak: orange
lustres: [resinous, greasy]
transparencies: [transparent, translucent]
specific_gravity_min: 3.52
specific_gravity_max: 3.56
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: avoid
toxicity_rating: toxic
toxicity_note: >-
  It is about 70% arsenic and sheds poisonous powder as it decays. Wear gloves, never heat it, and
  keep it sealed away from children, pets and food.
properties: >-
  Chinese households traditionally scattered it around the home to drive away snakes and evil
  spirits.
care_tips: >-
  Store it in a closed, lightproof box and bring it out only for a brief look. Never brush or blow
  off the yellow dust.
origins: [China, Romania, Peru, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: cinnabar
    distinction: Cinnabar is more than twice as heavy and a cooler red, with no yellow crust.
  - slug: orpiment
    distinction: Orpiment is golden yellow and splits into pearly flakes.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#D8321E", "#F28A1E"]
