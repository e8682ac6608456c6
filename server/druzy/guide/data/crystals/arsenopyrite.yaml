name: Arsenopyrite
aliases: [Mispickel, Arsenical pyrites]
summary: Iron arsenic sulfide
description: >-
  The commonest arsenic mineral forms steely, grooved crystals with a diamond-shaped outline. Miners
  knew it by the whiff of garlic from a pick blow, and it often hides invisible gold.
colours: [silver, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5.5
hardness_max: 6
composition: FeAsS
streak: black
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 5.9
specific_gravity_max: 6.2
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  Nearly half arsenic by weight. Never strike or heat it, wash after handling, and store it where
  children cannot reach.
properties: >-
  Bright, coxcomb-like groups from Panasqueira in Portugal are cabinet classics.
care_tips: >-
  Humid air tarnishes it and can start a poisonous crust, so box it with silica gel.
origins: [Portugal, China, Mexico, Kosovo, Germany]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: pyrite
    distinction: >-
      Pyrite is brassy yellow and forms cubes; arsenopyrite is silver-white and wedge-shaped.
  - slug: marcasite
    distinction: Marcasite has a pale greenish-brass tint and weighs less.
artwork:
  shape: cluster
  pattern: striped
  colours: ["#BFC2C4", "#6C7074"]
