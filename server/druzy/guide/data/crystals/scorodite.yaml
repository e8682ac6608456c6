name: Scorodite
aliases: []
summary: Hydrated iron arsenate
description: >-
  Small, sharp crystals that form as arsenopyrite weathers, and can shift from blue-green to
  violet-blue with the lighting. Its Greek name recalls the garlic smell of heated arsenic.
colours: [blue, green, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 3.5
hardness_max: 4
composition: FeAsO₄·2H₂O
streak: white
lustres: [vitreous, resinous, adamantine]
transparencies: [translucent, transparent]
specific_gravity_min: 3.1
specific_gravity_max: 3.3
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  This is an arsenic mineral. Do not heat, grind or sniff it; wash your hands after contact and lock
  it away from children and pets.
properties: >-
  There is no tradition behind it, only the keen demand of collectors for inky blue crystals from
  Tsumeb and Mexico.
care_tips: >-
  Mount it in a closed display box and enjoy the colour change through the lid, by daylight and then
  by lamp.
origins: [Namibia, Mexico, China, Portugal, United Kingdom]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: fluorite
    distinction: Blue fluorite forms cubes or regular octahedra and is usually far larger.
  - slug: vivianite
    distinction: Vivianite grows as long, flat blades instead of stubby pyramids.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#3F7FA6", "#6FB5A8"]
