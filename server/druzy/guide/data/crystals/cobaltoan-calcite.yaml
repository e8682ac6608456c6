name: Cobaltoan calcite
aliases: [Cobalto calcite, Cobalt calcite, Salrose]
summary: Cobalt-pink calcite
description: >-
  A little cobalt in place of calcium turns ordinary calcite a pink so loud that it is often taken
  for dye. It usually forms a sugary crust on dark rock, sometimes beside green malachite.
colours: [pink, purple]
chakra_tags: [heart]
intention_tags: [love, joy]
zodiac_signs: [cancer]
hardness_min: 3
hardness_max: 3
composition: (Ca,Co)CO₃
streak: white
lustres: [vitreous, pearly]
transparencies: [translucent]
specific_gravity_min: 2.7
specific_gravity_max: 2.9
crystal_system: trigonal
magnetism: none
variety_of: Calcite
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It contains some cobalt, and the rock beneath often carries copper. Avoid the dust and wash your
  hands.
properties: >-
  Modern crystal lore links it with Aphrodite, and with forgiving yourself as readily as you would a
  friend.
care_tips: >-
  Puff dust out of the crust with a blower. A cloth snags on the tiny crystals, and any acid will
  frost them.
origins: [DR Congo, Morocco, Spain]
ethical_notes: >-
  Much comes from the cobalt mining belt of DR Congo, whose cobalt ore the US Department of Labor
  lists for child labour. The listing concerns ore, not collectors' pieces.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: []
imitations: ["Dyed quartz druzy, which scratches glass"]
similar_crystals:
  - slug: erythrite
    distinction: >-
      Erythrite grows as darker crimson needles and blades, and is toxic, so compare by eye.
  - slug: rhodochrosite
    distinction: Rhodochrosite is a warmer rose red and about a third heavier.
artwork:
  shape: cluster
  pattern: speckled
  colours: ["#E0428F", "#F7A8CF"]
