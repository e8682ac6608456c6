name: Molybdenite
aliases: [Molybdenum glance]
summary: Soft silvery molybdenum sulfide
description: >-
  Its six-sided plates look like crumpled foil, bend like it too and feel greasy. The sheets slide
  over each other so easily that the same compound is used to lubricate engines.
colours: [silver, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 1
hardness_max: 1.5
composition: MoS₂
streak: grey
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 4.62
specific_gravity_max: 4.73
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It rubs off on skin as a fine metal sulfide powder, so wash your hands before eating.
properties: >-
  Collectors hunt for perfect hexagons on white quartz, a speciality of Quebec; tradition has
  nothing to say of it.
care_tips: >-
  A fingernail dents it and a bent plate stays bent. Touch only the rock that it sits on.
origins: [Canada, United States, Australia, China, Norway]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: graphite
    distinction: >-
      Graphite is darker and half the weight, without the bluish cast.
  - slug: galena
    distinction: >-
      Galena is brittle and breaks into cubes instead of bending.
artwork:
  shape: blade
  pattern: plain
  colours: ["#B4BCCB", "#667085"]
