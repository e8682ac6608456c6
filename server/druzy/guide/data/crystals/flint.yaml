name: Flint
aliases: [Chert, Silex, Firestone]
summary: Fine-grained sedimentary quartz
description: >-
  It grew as lumps in chalk, from the dissolved skeletons of sea sponges. Because it breaks to a
  razor edge and strikes sparks from steel, few stones have mattered more to people.
colours: [grey, black, brown, white]
chakra_tags: [root]
intention_tags: [protection, grounding]
zodiac_signs: [scorpio, aries]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [waxy, dull]
transparencies: [opaque, translucent]
specific_gravity_min: 2.57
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
  Scottish and Irish farmers took ancient flint arrowheads for elf-shot and kept them as charms for
  their cattle.
care_tips: >-
  Fresh edges cut like glass, so wrap broken pieces. Never put it in a fire, where it can burst.
origins: [United Kingdom, France, Denmark, Poland, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Heated to make it easier to knap]
imitations: []
similar_crystals:
  - slug: obsidian
    distinction: >-
      Obsidian breaks with a bright glassy shine; flint is waxy and often has a chalky rind.
  - slug: jasper
    distinction: Jasper is more strongly coloured and stays opaque even at a thin edge.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#45474B", "#C9C2B2"]
