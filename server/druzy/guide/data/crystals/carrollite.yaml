name: Carrollite
aliases: []
summary: Copper cobalt sulfide
description: >-
  Its silver crystals emerge from white calcite so sharp and mirror-bright that they look machined.
  It is named after Carroll County in Maryland, but the great specimens come from Kamoya in DR
  Congo.
colours: [silver, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 4.5
hardness_max: 5.5
composition: CuCo₂S₄
streak: black
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 4.5
specific_gravity_max: 4.8
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Cobalt and copper make its dust harmful, and cobalt can irritate sensitive skin. Wash your hands
  after holding it.
properties: >-
  Collectors rate it among the most perfect of all metallic crystals.
care_tips: >-
  Cotton gloves keep the mirror faces free of tarnishing fingerprints.
origins: [DR Congo, Zambia, United States]
ethical_notes: >-
  Cobalt ore and copper from DR Congo are both on the US Department of Labor's list of goods made
  with child labour (2023 data). Carrollite is one such ore, though the list says nothing about
  specimens or individual sellers.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: [Calcite matrix trimmed or etched back to expose the crystals]
imitations: []
similar_crystals:
  - slug: pyrite
    distinction: Pyrite is brassy instead of silver, and harder.
  - slug: cobaltite
    distinction: Cobaltite has a faint pink cast and is a third heavier.
artwork:
  shape: cubes
  pattern: plain
  colours: ["#D0D3D6", "#7D8288"]
