name: Oolite
aliases: [Oolitic limestone, Egg stone, Roestone]
summary: Limestone of tiny spheres
description: >-
  It looks like fish roe turned to stone. Each bead grew layer by layer as waves rolled a speck
  about a warm, shallow sea, and the city of Bath is built of them.
colours: [white, yellow, brown]
chakra_tags: []
intention_tags: [calm]
zodiac_signs: []
hardness_min: 3
hardness_max: 4
composition: Limestone of rounded CaCO₃ grains
streak: white
lustres: [dull]
transparencies: [opaque]
specific_gravity_min: 2.1
specific_gravity_max: 2.7
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  With little old lore of its own, it is sometimes kept as a reminder that small things add up.
care_tips: >-
  Being porous, it stains easily and can flake if it freezes while wet. Bring it indoors for winter.
origins: [United Kingdom, United States, France, Germany, Bahamas]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: fossil-coral
    distinction: >-
      Fossil coral's cells are larger and have spokes; oolite's beads have only rings.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#DDC79B", "#9A7C4E"]
