name: Yellow jasper
aliases: [Golden jasper]
summary: Opaque ochre quartz
description: >-
  Goethite, the pigment in yellow ochre, colours this dense stone mustard, often with fine brown
  lines. Prehistoric toolmakers found that a fire would turn it red and make it easier to flake.
colours: [yellow, brown]
chakra_tags: [solar_plexus]
intention_tags: [confidence, protection, joy]
zodiac_signs: [leo, virgo]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with goethite
streak: white
lustres: [waxy, vitreous, dull]
transparencies: [opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.8
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Tradition sends it along on journeys, as a sunny guard against mishaps on the road.
care_tips: >-
  Sun and rain leave it unchanged, but keep it out of fire pits and candle flames, which can redden
  it for ever.
origins: [India, South Africa, Madagascar, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: mookaite
    distinction: Mookaite mixes its mustard with plum, red and cream.
  - slug: bumblebee-jasper
    distinction: >-
      Bumblebee jasper has vivid orange and black stripes; it holds arsenic, so do not scratch it.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#D4A02C", "#8F6220"]
