name: Rainforest jasper
aliases: [Rainforest rhyolite, Green rhyolite, Australian rainforest jasper]
summary: Green spotted rhyolite
description: >-
  A mossy green lava from Queensland, not a true jasper. Cream and rust spherules grew as it cooled,
  and chalcedony later filled the gaps between them like small pools.
colours: [green, brown, white]
chakra_tags: [heart]
intention_tags: [grounding, joy]
zodiac_signs: [taurus, sagittarius]
hardness_min: 6
hardness_max: 7
composition: Rhyolite of feldspar and quartz, with chalcedony
streak: white
lustres: [waxy, dull, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.4
specific_gravity_max: 2.65
crystal_system: mixed
magnetism: none
variety_of: Rhyolite
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Gardeners and walkers carry it in the belief that it keeps them close to the living world.
care_tips: >-
  Work a soft toothbrush into any open pockets, where polishing powder and soap like to lodge.
origins: [Australia]
ethical_notes: ""
ethical_sources: []
treatments: [Pits filled with resin]
imitations: []
similar_crystals:
  - slug: ocean-jasper
    distinction: Ocean jasper has neat, ringed orbs and often pink or yellow among the green.
  - slug: kambaba-jasper
    distinction: Kambaba is much darker, with black eye-like swirls and no cream or rust.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#6F8F4E", "#D9B98A"]
