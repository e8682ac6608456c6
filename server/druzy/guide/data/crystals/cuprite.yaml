name: Cuprite
aliases: [Ruby copper, Red copper ore, Chalcotrichite]
summary: Red copper oxide
description: >-
  The crystals look nearly black until a strong light wakes the deep red inside. It is almost
  nine-tenths copper by weight, and sometimes grows as a mat of scarlet hairs.
colours: [red, black, brown]
chakra_tags: [root, sacral]
intention_tags: [energy, grounding]
zodiac_signs: [aries, taurus]
hardness_min: 3.5
hardness_max: 4
composition: Cu₂O
streak: red
lustres: [adamantine, metallic, dull]
transparencies: [translucent, opaque]
specific_gravity_min: 6
specific_gravity_max: 6.15
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: caution
toxicity_note: >-
  Copper oxide is harmful if swallowed or inhaled. Wash your hands and never sand it dry.
properties: >-
  Crystal keepers read its blood colour as a sign of stamina and of feeling at home on the earth.
care_tips: >-
  Long spells in bright light give it a grey metallic film, so admire it by torch and keep it in a
  drawer.
origins: [Namibia, DR Congo, Russia, United States]
ethical_notes: >-
  Some specimens come out of the copper workings of DR Congo, an industry that the US Department of
  Labor lists for child labour. Cuprite itself is not named.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: []
imitations: []
similar_crystals:
  - slug: cinnabar
    distinction: Cinnabar is a brighter scarlet and never forms cuprite's octahedra or cubes.
artwork:
  shape: cubes
  pattern: plain
  colours: ["#7D1420", "#3A1518"]
