name: Chiastolite
aliases: [Cross stone, Lapis crucifer]
summary: Andalusite with a dark cross
description: >-
  As the crystal grew in baked shale, it swept specks of graphite towards its corners. Slice the
  cigar-shaped result like a loaf and every piece shows a black cross.
colours: [brown, grey, black]
chakra_tags: [root]
intention_tags: [protection, grounding]
zodiac_signs: [libra, capricorn]
hardness_min: 5
hardness_max: 7.5
composition: Al₂SiO₅ with graphite
streak: white
lustres: [vitreous, greasy, dull]
transparencies: [translucent, opaque]
specific_gravity_min: 3.1
specific_gravity_max: 3.2
crystal_system: orthorhombic
magnetism: none
variety_of: Andalusite
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Pilgrims to Santiago de Compostela took it home as an amulet, seeing a blessing in its natural
  cross.
care_tips: >-
  Parts are often altered to soft mica, so treat slices as more delicate than the hardness suggests.
origins: [Spain, China, Australia, United States, Chile]
ethical_notes: ""
ethical_sources: []
treatments: [Oiled or waxed to sharpen the cross]
imitations: []
similar_crystals:
  - slug: staurolite
    distinction: Staurolite is cross-shaped on the outside; chiastolite's cross is a pattern within.
artwork:
  shape: slice
  pattern: veined
  colours: ["#B58A5E", "#2B231E"]
