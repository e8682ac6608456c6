name: Lake Superior agate
aliases: [Laker, Lake agate]
summary: Iron-red banded agate
description: >-
  It filled gas bubbles in lava about a billion years ago, and glaciers later scattered it across
  the American Midwest. Iron gives Minnesota's state gem its tight red and white bands.
colours: [red, orange, white, brown]
chakra_tags: [root]
intention_tags: [grounding, protection]
zodiac_signs: [gemini]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Beachcombers around the lake keep a first find for luck, and crystal lore counts it a stone of
  endurance.
care_tips: >-
  Think twice before tumbling a big one, because collectors pay more for the natural pitted husk.
origins: [United States, Canada]
ethical_notes: ""
ethical_sources: []
treatments: [Rubbed with mineral oil to bring out the bands]
imitations: []
similar_crystals:
  - slug: carnelian
    distinction: >-
      Carnelian glows an even orange, without crisp bands nested like a contour map.
  - slug: red-jasper
    distinction: >-
      Jasper stays dark with a torch pressed against it; the agate lights up at the edges.
artwork:
  shape: slice
  pattern: striped
  colours: ["#B5432A", "#F4E2CE"]
