name: Kiwi jasper
aliases: [Sesame jasper, Kiwi stone]
summary: Speckled mint-green granitic rock
description: >-
  Black flecks in a pale green ground give it the look of kiwi fruit, or of mint choc chip. It is
  really a coarse rock of quartz and feldspar, and bead strands often have their green helped along.
colours: [green, white, black]
chakra_tags: [heart]
intention_tags: [calm, joy]
zodiac_signs: []
hardness_min: 6
hardness_max: 7
composition: Quartz and feldspar with dark tourmaline or mica
streak: white
lustres: [vitreous, dull]
transparencies: [opaque, translucent]
specific_gravity_min: 2.6
specific_gravity_max: 2.75
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Bead sellers describe it as a stone for keeping good-humoured through a long and busy day.
care_tips: >-
  In case it is dyed, keep washes short and store it out of the sun.
origins: [China, Brazil, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: [Often dyed, Waxed]
imitations: []
similar_crystals:
  - slug: amazonite
    distinction: Amazonite is a more solid blue-green, with white streaks and few black specks.
  - slug: dalmatian-jasper
    distinction: Dalmatian jasper is beige, with rounder spots.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#AFD6C4", "#1F2523"]
