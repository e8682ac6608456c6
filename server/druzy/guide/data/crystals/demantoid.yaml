name: Demantoid
aliases: [Demantoid garnet, Uralian emerald]
summary: Green andradite garnet
description: >-
  This green garnet splits light more strongly than diamond, and Fabergé's workshops loved it.
  Russian stones often hold a golden wisp called a horsetail, a rare case of a flaw raising the
  price.
colours: [green, yellow]
chakra_tags: [heart]
intention_tags: [love, abundance]
zodiac_signs: [aquarius, capricorn]
hardness_min: 6.5
hardness_max: 7
composition: Ca₃Fe₂(SiO₄)₃
streak: white
lustres: [adamantine, vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.82
specific_gravity_max: 3.88
crystal_system: cubic
magnetism: weak
variety_of: Andradite
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A mark of wealth in tsarist Russia, it is now said to put the spark back into a long partnership.
care_tips: >-
  Soft for a garnet, it scuffs in an everyday ring. Keep crystals on fibrous rock boxed and
  unbrushed, as the fibres can be asbestos.
origins: [Russia, Namibia, Madagascar, Iran, Italy]
ethical_notes: ""
ethical_sources: []
treatments: [Gently heated to reduce brown]
imitations: ["Green cubic zirconia or YAG, both heavier"]
similar_crystals:
  - slug: tsavorite
    distinction: Tsavorite shows far less rainbow fire and never has horsetail inclusions.
  - slug: peridot
    distinction: Peridot's back facets appear doubled under a loupe.
artwork:
  shape: cubes
  pattern: plain
  colours: ["#4DB82E", "#B9E24C"]
