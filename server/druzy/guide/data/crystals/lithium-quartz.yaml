name: Lithium quartz
aliases: []
summary: Quartz with dusky pink inclusions
description: >-
  Mauve clouds and phantoms hang just under the faces of these Brazilian points. The name is a
  dealer's one: the colour comes from trapped clay or mica, which may hold little or no lithium.
colours: [pink, purple, colourless, grey]
chakra_tags: [heart, crown]
intention_tags: [calm, sleep]
zodiac_signs: []
hardness_min: 7
hardness_max: 7
composition: SiO₂ with clay or mica inclusions
streak: white
lustres: [vitreous]
transparencies: [translucent, transparent]
specific_gravity_min: 2.65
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
  The name has shaped the belief, and people keep it as a symbol of an even mood.
care_tips: >-
  Where the pink reaches the surface it is soft and can be scrubbed away, so wash with fingertips
  only.
origins: [Brazil]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: pink-amethyst
    distinction: >-
      Pink amethyst lines small geodes with stubby crystals; lithium quartz comes as longer,
      patchily coloured points.
  - slug: lepidolite
    distinction: >-
      Lepidolite is glittery and soft enough to flake under a pin.
artwork:
  shape: point
  pattern: cloudy
  colours: ["#CBA3B4", "#F1E8EC"]
