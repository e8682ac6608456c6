name: Nepheline
aliases: [Nephelite, Elaeolite]
summary: Greasy-looking sodium silicate
description: >-
  It takes feldspar's place in magmas short of silica, so you will not find it beside quartz. The
  name comes from the Greek for cloud, because clear pieces turn misty in acid.
colours: [grey, white, brown, green]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5.5
hardness_max: 6
composition: (Na,K)AlSiO₄
streak: white
lustres: [greasy, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.55
specific_gravity_max: 2.66
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Collectors welcome it as a signpost to rarer minerals, and potters know it as an ingredient of
  glazes.
care_tips: >-
  Clean it briefly with water alone, since acidic rust removers leave a permanent white film.
origins: [Russia, Canada, Norway, Italy, Morocco]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: milky-quartz
    distinction: >-
      Quartz is harder and stays glossy outdoors, where nepheline weathers into dull pits.
  - slug: orthoclase
    distinction: >-
      Orthoclase breaks along flat, shiny planes; nepheline breaks unevenly.
artwork:
  shape: column
  pattern: cloudy
  colours: ["#C9C6BA", "#8E9183"]
