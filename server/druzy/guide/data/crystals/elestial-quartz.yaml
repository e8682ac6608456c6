name: Elestial quartz
aliases: [Elestial, Skeletal quartz, Jacaré quartz, Alligator quartz, Fenster quartz]
summary: Stepped, skeletal quartz
description: >-
  Its edges grew faster than its faces, leaving terraces, windows and hollows that often trap clay.
  Brazilian miners call it jacaré, after the knobbly back of the caiman.
colours: [brown, colourless, grey, purple]
chakra_tags: [crown, third_eye]
intention_tags: [change, intuition]
zodiac_signs: [scorpio, gemini]
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.65
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  New Age writers of the 1980s cast it as an old soul among crystals, with a lesson stored in every
  layer.
care_tips: >-
  Tease clay out of the steps with a wooden toothpick. Hidden pockets may hold water, so protect it
  from frost.
origins: [Brazil, Madagascar, Namibia, Mexico, India]
ethical_notes: ""
ethical_sources: []
treatments: [Sometimes irradiated to a darker smoke]
imitations: []
similar_crystals:
  - slug: smoky-quartz
    distinction: >-
      Ordinary smoky quartz has smooth sides and one tip instead of many overlapping ones.
artwork:
  shape: cluster
  pattern: striped
  colours: ["#8A705C", "#E2D6C8"]
