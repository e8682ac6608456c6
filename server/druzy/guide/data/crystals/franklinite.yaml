name: Franklinite
aliases: []
summary: Zinc iron oxide
description: >-
  Its black octahedra were mined by the million tonnes at Franklin and Sterling Hill in New Jersey,
  yet are rare anywhere else. Under UV they stay dark while the minerals around them blaze red and
  green.
colours: [black, brown]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5.5
hardness_max: 6
composition: ZnFe₂O₄
streak: brown
lustres: [metallic, dull]
transparencies: [opaque]
specific_gravity_min: 5.07
specific_gravity_max: 5.22
crystal_system: cubic
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Its dust carries zinc and manganese. Wash your hands after trimming or handling loose ore.
properties: >-
  Collectors of fluorescent rocks love it as the black pepper in their brightest specimens.
care_tips: >-
  The white rock around it is usually calcite, so clean it without acid or the crystals will drop
  out.
origins: [United States, Sweden]
ethical_notes: ""
ethical_sources: []
treatments: [Chipped corners on old specimens were sometimes rebuilt with plaster]
imitations: []
similar_crystals:
  - slug: magnetite
    distinction: Magnetite grabs a magnet much harder and leaves a pure black streak.
artwork:
  shape: cubes
  pattern: speckled
  colours: ["#232226", "#6E5C58"]
