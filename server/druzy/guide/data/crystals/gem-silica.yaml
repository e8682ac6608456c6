name: Gem silica
aliases: [Chrysocolla chalcedony, Gem chrysocolla]
summary: Copper-blue chalcedony
description: >-
  Traces of chrysocolla give this chalcedony the glow of a tropical lagoon, with all the toughness
  of quartz. It turns up in thin seams in copper mines and is the costliest chalcedony of all.
colours: [blue, green]
chakra_tags: [throat, heart]
intention_tags: [communication, calm]
zodiac_signs: [taurus, libra]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with copper silicate
streak: white
lustres: [vitreous, waxy]
transparencies: [translucent]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Singers and speakers favour it, following a belief that it helps hard truths come out kindly.
care_tips: >-
  Very dry air can turn it cloudy, so keep it away from hot lamps and sachets of desiccant.
origins: [United States, Peru, Mexico, Taiwan, Indonesia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Dyed chalcedony, suspiciously even and cheap"]
similar_crystals:
  - slug: chrysocolla
    distinction: Plain chrysocolla is opaque and soft enough to mark with a knife.
  - slug: andean-blue-opal
    distinction: Andean opal is lighter in weight, and quartz will scratch it.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#17B5C4", "#7FE3D8"]
