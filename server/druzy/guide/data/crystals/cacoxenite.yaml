name: Cacoxenite
aliases: []
summary: Hydrated iron aluminium phosphate
description: >-
  Golden, silky tufts a millimetre or two across grow in cracks in iron ore. Its name is Greek for
  bad guest, because its phosphorus spoiled the iron smelted from that ore.
colours: [yellow, gold, brown, orange]
chakra_tags: [solar_plexus, crown]
intention_tags: [change, intuition]
zodiac_signs: [sagittarius]
hardness_min: 3
hardness_max: 4
composition: Fe₂₄AlO₆(PO₄)₁₇(OH)₁₂·75H₂O
streak: yellow
lustres: [silky]
transparencies: [translucent]
specific_gravity_min: 2.2
specific_gravity_max: 2.6
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Shop lore calls it a stone of spiritual growth, though that usually refers to amethyst with golden
  needles.
care_tips: >-
  Enjoy the tufts through a lens and never touch them, since they crush to ochre powder.
origins: [United States, Czechia, Germany, Spain, France]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Cacoxenite in amethyst, whose golden sprays are almost always goethite"]
similar_crystals:
  - slug: goethite
    distinction: >-
      Golden needles inside quartz are goethite; true cacoxenite sits in the open on iron ore.
artwork:
  shape: botryoidal
  pattern: speckled
  colours: ["#DDA52C", "#6A4019"]
