name: Ocean jasper
aliases: [Orbicular jasper, Sea jasper, Ocean agate]
summary: Orb-patterned chalcedony
description: >-
  Ringed dots crowd together like frogspawn in green, pink, cream and gold, often around pockets of
  sparkling quartz. The original Madagascan seam could be reached only at low tide.
colours: [green, white, pink, multicolour]
chakra_tags: [heart, solar_plexus, throat]
intention_tags: [joy, calm]
zodiac_signs: [pisces, cancer, capricorn]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous, waxy]
transparencies: [opaque, translucent]
specific_gravity_min: 2.58
specific_gravity_max: 2.66
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its circles and its tidal home have made it a reminder, for believers, that moods ebb and flow.
care_tips: >-
  White paste in the crystal pockets is leftover polish, and a wooden toothpick and running water
  will free it.
origins: [Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: kambaba-jasper
    distinction: >-
      Kambaba keeps to dark green and black, with no translucent areas.
  - slug: rainforest-jasper
    distinction: >-
      Rainforest jasper is an earthier olive and tan, with ragged blobs instead of neat rings.
  - slug: flower-agate
    distinction: >-
      Flower agate has three-dimensional cream blossoms floating in pinkish chalcedony.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#4E8670", "#F3DCCB"]
