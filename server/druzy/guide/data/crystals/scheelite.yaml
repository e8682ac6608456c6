name: Scheelite
aliases: []
summary: Calcium tungstate
description: >-
  Heavy, honey-orange double pyramids that shine sky blue under short-wave ultraviolet light.
  Prospectors hunt this tungsten ore at night, sweeping hillsides with a lamp.
colours: [orange, yellow, white, brown]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 4.5
hardness_max: 5
composition: CaWO₄
streak: white
lustres: [vitreous, adamantine, greasy]
transparencies: [transparent, translucent]
specific_gravity_min: 5.9
specific_gravity_max: 6.1
crystal_system: tetragonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its fame rests with collectors, who rank the orange crystals on silvery mica from China's Mount
  Xuebaoding highest.
care_tips: >-
  Heavy crystals can pull away from a flaky mica base, so carry the specimen level and rinse it only
  briefly.
origins: [China, Pakistan, South Korea, Austria, Peru]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Turkish \"blue scheelite\", a banded rock of mostly calcite and dolomite"]
similar_crystals:
  - slug: honey-calcite
    distinction: Honey calcite has under half the heft and breaks into slanted blocks.
  - slug: fluorite
    distinction: Fluorite octahedra are much lighter and have a quieter shine.
artwork:
  shape: point
  pattern: plain
  colours: ["#EE9A32", "#F8D58A"]
