name: Wulfenite
aliases: [Yellow lead ore]
summary: Orange lead molybdate
description: >-
  Square, wafer-thin plates like shards of butterscotch, from the weathered tops of lead deposits.
  Arizona's Red Cloud mine is famous for red ones, and the state has made it an official emblem.
colours: [orange, yellow, red, brown]
chakra_tags: [sacral]
intention_tags: [creativity]
zodiac_signs: [sagittarius]
hardness_min: 2.5
hardness_max: 3
composition: PbMoO₄
streak: white
lustres: [adamantine, resinous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 6.5
specific_gravity_max: 7
crystal_system: tetragonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: toxic
toxicity_note: >-
  More than half its weight is lead. Keep it cased, clear up fragments with a damp tissue, wash your
  hands and let no child handle it.
properties: >-
  A few modern writers link it with artistic inspiration, but its real following is among mineral
  collectors.
care_tips: >-
  The plates break under a brush or even a stream of water. Prevent dust with a cover instead of
  trying to remove it.
origins: [Mexico, United States, China, Morocco, Namibia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: vanadinite
    distinction: Vanadinite has six sides to each crystal, where wulfenite has four or eight.
  - slug: barite
    distinction: Golden barite is less dense, with a glassy instead of a brilliant shine.
artwork:
  shape: cubes
  pattern: plain
  colours: ["#F28C1B", "#F9C440"]
