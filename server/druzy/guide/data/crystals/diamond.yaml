name: Diamond
aliases: [Bort, Carbonado, Rough diamond]
summary: Crystallised carbon
description: >-
  Most formed over a billion years ago, some 150 km down, and rode to the surface in violent
  eruptions. Rough ones look like greasy glass and often take the shape of two pyramids joined at
  the base.
colours: [colourless, yellow, brown, black]
chakra_tags: [crown]
intention_tags: [love, clarity, confidence]
zodiac_signs: [aries, taurus, leo]
hardness_min: 10
hardness_max: 10
composition: C
streak: white
lustres: [adamantine, greasy]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 3.5
specific_gravity_max: 3.53
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its name comes from the Greek for unconquerable, and it was worn for courage long before it stood
  for marriage.
care_tips: >-
  Grease clings to it, so soak it in warm soapy water now and then. Hard as it is, a sharp knock can
  still split it.
origins: [Russia, Botswana, Canada, Angola, South Africa]
ethical_notes: >-
  The US Department of Labor lists diamonds for child labour in Angola, the Central African
  Republic, DR Congo, Guinea, Liberia and Sierra Leone, and for forced labour in Angola and Sierra
  Leone. It names countries, not sellers.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments:
  - Laser-drilled or fracture-filled
  - Irradiated or heated under pressure to change colour
imitations:
  - Laboratory-grown diamond, which takes specialist testing to detect
  - Cubic zirconia
  - Moissanite
similar_crystals:
  - slug: moissanite
    distinction: Moissanite doubles its back facets under a loupe and throws more rainbow fire.
  - slug: cubic-zirconia
    distinction: Cubic zirconia is about 1.7 times as heavy and fails a thermal diamond tester.
  - slug: herkimer-diamond
    distinction: >-
      Herkimer crystals have six sides and two points; rough diamonds tend to be octahedra.
artwork:
  shape: point
  pattern: plain
  colours: ["#F8FBFF", "#BFD9EE"]
