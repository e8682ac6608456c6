name: Tourmalinated quartz
aliases: [Tourmalated quartz, Tourmaline quartz, Black rutilated quartz, Tourmaline in quartz]
summary: Quartz with black tourmaline rods
description: >-
  Black rods of tourmaline criss-cross clear or milky quartz like strokes of ink. Shops often call
  it black rutile, but a lens shows the grooved sides and rounded triangular ends of schorl.
colours: [colourless, black, white]
chakra_tags: [root, crown]
intention_tags: [protection, clarity, grounding]
zodiac_signs: [libra, scorpio, capricorn]
hardness_min: 7
hardness_max: 7
composition: SiO₂ with schorl inclusions
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.65
specific_gravity_max: 2.75
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Black held within white suggests yin and yang, so it is believed to bring warring sides of a life
  into balance.
care_tips: >-
  Wash it by hand, because vibration can loosen rods that break the surface and open cracks along
  them.
origins: [Brazil, Madagascar, Pakistan, India]
ethical_notes: ""
ethical_sources: []
treatments: [Surface-reaching cracks filled with resin]
imitations: []
similar_crystals:
  - slug: rutilated-quartz
    distinction: Rutile is finer and shines gold or copper when it catches the light.
  - slug: dendritic-agate
    distinction: Dendritic agate has branching, fern-like marks instead of straight lines.
artwork:
  shape: point
  pattern: veined
  colours: ["#EEEFEF", "#1A1A1D"]
