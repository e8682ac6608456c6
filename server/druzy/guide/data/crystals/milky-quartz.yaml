name: Milky quartz
aliases: [Snow quartz, White quartz, Milk quartz, Bull quartz]
summary: Cloudy white quartz
description: >-
  Countless microscopic bubbles of fluid scatter the light and turn clear quartz white. It is the
  classic white beach pebble, and the vein rock that prospectors follow in search of gold.
colours: [white]
chakra_tags: [crown]
intention_tags: [calm, clarity]
zodiac_signs: [capricorn]
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous, greasy]
transparencies: [translucent, opaque]
specific_gravity_min: 2.6
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  White quartz pebbles were laid on graves and at holy wells in Ireland and Scotland, and gleam on
  the tomb at Newgrange.
care_tips: >-
  Scrub it as hard as you like, or leave it out in the garden. Orange marks are only iron stains in
  the cracks.
origins: [Brazil, United States, India, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: calcite
    distinction: >-
      Calcite yields to a knife and breaks into slanting blocks.
  - slug: white-agate
    distinction: >-
      White agate is smooth and waxy, without quartz's glassy internal cracks.
  - slug: moonstone
    distinction: >-
      Moonstone has a glow that glides across it; milky quartz looks the same at any tilt.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#F8F7F4", "#DADCE0"]
