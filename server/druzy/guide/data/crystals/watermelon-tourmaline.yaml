name: Watermelon tourmaline
aliases: []
summary: Pink-cored, green-rimmed tourmaline
description: >-
  The crystal began pink with manganese, then the fluid around it changed and added a green rind
  coloured by iron. Sliced across like a loaf, it looks just like the fruit.
colours: [pink, green, multicolour]
chakra_tags: [heart]
intention_tags: [love, joy, calm]
zodiac_signs: [libra, gemini, virgo]
hardness_min: 7
hardness_max: 7.5
composition: Na(Li,Al)₃Al₆(BO₃)₃Si₆O₁₈(OH)₄
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3
specific_gravity_max: 3.1
crystal_system: trigonal
magnetism: none
variety_of: Tourmaline
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Tenderness wrapped in resilience is how crystal lore reads it, and it is often exchanged between
  close friends.
care_tips: >-
  Slices are strained where the colours meet and can snap there, so wear them where they will not be
  bent or bumped.
origins: [Brazil, United States, Afghanistan, Nigeria, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: [Cracks filled with resin, Irradiated to strengthen the pink]
imitations: ["Glued slices of glass or dyed quartz, with a join between the colours"]
similar_crystals:
  - slug: fluorite
    distinction: Watermelon fluorite has straight bands and is easily scratched by steel.
  - slug: liddicoatite
    distinction: Liddicoatite slices show many nested triangles or a three-rayed star.
artwork:
  shape: slice
  pattern: plain
  colours: ["#EA5F8C", "#3FA562"]
