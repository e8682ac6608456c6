name: Botswana agate
aliases: [Pink Botswana agate]
summary: Finely banded grey and pink agate
description: >-
  Its dove-grey, white and dusky pink bands can be as fine as a fingerprint. The nodules weather out
  of lava about 180 million years old, near Bobonong in eastern Botswana.
colours: [grey, pink, white, brown]
chakra_tags: [root, heart]
intention_tags: [calm, change]
zodiac_signs: [gemini, scorpio]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Sometimes called the sunset stone, it is given as a comfort to people who are lonely or far from
  home.
care_tips: >-
  It needs nothing more than an occasional wash. Rock it under a lamp and shadows may ripple between
  the bands.
origins: [Botswana]
ethical_notes: ""
ethical_sources: []
treatments: [Heated to turn grey bands apricot or pink]
imitations: []
similar_crystals:
  - slug: lake-superior-agate
    distinction: Lake Superior agate is dominated by rusty red and orange.
  - slug: sardonyx
    distinction: Sardonyx has broader, straight layers of red-brown and white.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#8E8489", "#EBCBC4"]
