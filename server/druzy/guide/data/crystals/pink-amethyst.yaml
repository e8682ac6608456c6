name: Pink amethyst
aliases: [Patagonian pink amethyst]
summary: Hematite-tinted quartz geodes
description: >-
  Small geodes from Patagonia are lined with stubby crystals, blushed by specks of hematite. The
  large carvings sold under the same name are a different, jasper-like quartz rock from Brazil.
colours: [pink, purple]
chakra_tags: [heart, crown]
intention_tags: [love, calm]
zodiac_signs: [pisces, virgo]
hardness_min: 7
hardness_max: 7
composition: SiO₂ with hematite inclusions
streak: white
lustres: [vitreous]
transparencies: [translucent, transparent, opaque]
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
  Sellers describe it as halfway between amethyst's calm and rose quartz's affection.
care_tips: >-
  The rind of a geode can be crumbly, so rinse it quickly and drain it face down on a towel in the
  shade.
origins: [Argentina, Brazil]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Dyed white geodes, with pink staining on the rind"]
similar_crystals:
  - slug: rose-quartz
    distinction: >-
      Rose quartz comes in solid masses and does not line geodes.
  - slug: cobaltoan-calcite
    distinction: >-
      Cobaltoan calcite is a hotter magenta and a pin will scratch it.
artwork:
  shape: geode
  pattern: plain
  colours: ["#E2A3AE", "#F5D9D8"]
