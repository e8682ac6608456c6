name: Silicon carbide
aliases: [Carborundum, Rainbow carborundum]
summary: Man-made iridescent crystal
description: >-
  These black, rainbow-skinned plates grow in electric furnaces loaded with sand and coke. Edward
  Acheson made them in 1891 while trying for diamonds, and sold them as an abrasive instead.
colours: [black, multicolour, blue, purple]
chakra_tags: [third_eye]
intention_tags: [clarity, energy]
zodiac_signs: []
hardness_min: 9
hardness_max: 9.5
composition: SiC
streak: grey
lustres: [metallic, adamantine]
transparencies: [opaque]
specific_gravity_min: 3.2
specific_gravity_max: 3.22
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: true
water_rating: safe
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Clusters shed hard, needle-sharp splinters that lodge in skin and eyes. Hold them lightly and keep
  them from children.
properties: >-
  Being a furnace product it has no old tradition, though sellers promote it as a desk stone for
  concentration.
care_tips: >-
  Stand it on felt or in a dish, because its crumbs will scratch glass, worktops and phone screens.
origins: [China, United States, Norway]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: bismuth
    distinction: Bismuth forms square, stepped hoppers and is soft and very heavy.
  - slug: bornite
    distinction: Bornite is lumpy instead of bladed, and a knife scratches it.
artwork:
  shape: cluster
  pattern: speckled
  colours: ["#22243A", "#4FA8D8"]
