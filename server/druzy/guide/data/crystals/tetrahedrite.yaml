name: Tetrahedrite
aliases: [Fahlore, Grey copper ore]
summary: Copper antimony sulfosalt
description: >-
  Named for its crystals, which are sharp, steel-grey pyramids with four triangular faces. It is a
  copper ore, but miners have often cared more about the silver hidden in it.
colours: [grey, black, silver]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 3.5
hardness_max: 4
composition: (Cu,Fe,Zn)₁₂Sb₄S₁₃
streak: black
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 4.6
specific_gravity_max: 5.1
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  It contains antimony, usually some arsenic and sometimes mercury. Handle it briefly, wash
  afterwards and keep it beyond the reach of children.
properties: >-
  Geometry is the attraction here, not lore, especially when a film of chalcopyrite gilds the
  triangles.
care_tips: >-
  The points are brittle and moisture dulls the faces, so box it with a sachet of desiccant.
origins: [Peru, Romania, Germany, Mexico, Bolivia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: sphalerite
    distinction: Dark sphalerite has bright cleavage faces and a pale brown streak.
  - slug: bournonite
    distinction: Bournonite forms ribbed cogwheel twins instead of triangular pyramids.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#6D7178", "#2C2E33"]
