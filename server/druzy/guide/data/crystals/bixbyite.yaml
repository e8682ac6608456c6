name: Bixbyite
aliases: []
summary: Manganese iron oxide
description: >-
  Small, mirror-black cubes, often with bevelled corners, perch on topaz in the rhyolite of Utah's
  Thomas Range. It honours the prospector Maynard Bixby, as does bixbite, an old name for red beryl.
colours: [black]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 6
hardness_max: 6.5
composition: (Mn,Fe)₂O₃
streak: black
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 4.9
specific_gravity_max: 5.12
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Manganese dust is harmful to breathe, so do not grind it or trim the matrix dry.
properties: >-
  One sharp cube on a sherry-coloured topaz is a classic prize for thumbnail collectors.
care_tips: >-
  The cubes do not mind light, but any Utah topaz beside them will fade, so show the piece in shade.
origins: [United States, South Africa, Mexico, India]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: magnetite
    distinction: Magnetite clings hard to a magnet and usually forms octahedra.
artwork:
  shape: cubes
  pattern: plain
  colours: ["#26262A", "#55565C"]
