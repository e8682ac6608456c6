name: Stromatolite
aliases: [Stromatolite fossil, Fossil algae]
summary: Fossilised microbial mats
description: >-
  Each wavy line was once a living film of microbes that trapped sediment in shallow water. The
  oldest date back nearly 3.5 billion years, and living ones still grow in Australia's Shark Bay.
colours: [brown, grey, black, red]
chakra_tags: [root]
intention_tags: [grounding, change]
zodiac_signs: [capricorn]
hardness_min: 3
hardness_max: 7
composition: Layered limestone, dolomite or chert
streak: white
lustres: [dull, waxy, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.6
specific_gravity_max: 2.9
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  People keep it as a reminder of deep time, and lore makes it a stone of patience built one layer
  after another.
care_tips: >-
  Some pieces are hard chert and others soft limestone. Unless you know which, use only a damp cloth
  and no acids.
origins: [Bolivia, Australia, Morocco, United States, China]
ethical_notes: ""
ethical_sources: []
treatments: [Waxed or resin-coated]
imitations: []
similar_crystals:
  - slug: picture-jasper
    distinction: Picture jasper has smooth, sweeping bands instead of crinkled, stacked domes.
  - slug: petrified-wood
    distinction: Petrified wood shows grain and rings around a single centre.
artwork:
  shape: slice
  pattern: striped
  colours: ["#8A6642", "#33261C"]
