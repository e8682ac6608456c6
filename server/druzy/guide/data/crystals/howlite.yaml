name: Howlite
aliases: [White howlite, White turquoise]
summary: White calcium borosilicate
description: >-
  It grows in dried-up lake and sea beds as nodules like cauliflower heads, chalk white and threaded
  with grey. Henry How described it in 1868, after Nova Scotia's gypsum miners complained about the
  hard lumps.
colours: [white, grey]
chakra_tags: [crown]
intention_tags: [calm, sleep, clarity]
zodiac_signs: [gemini, virgo]
hardness_min: 3.5
hardness_max: 3.5
composition: Ca₂B₅SiO₉(OH)₅
streak: white
lustres: [dull, vitreous, waxy]
transparencies: [opaque]
specific_gravity_min: 2.53
specific_gravity_max: 2.59
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A classic bedside stone, it is said to slow a racing mind and take the heat out of a temper.
care_tips: >-
  It soaks up stains as easily as it does dye, so keep it clear of make-up, tea and coloured cloth
  when damp.
origins: [United States, Canada, Mexico, Türkiye]
ethical_notes: ""
ethical_sources: []
treatments: [Often dyed to imitate turquoise or lapis, Waxed]
imitations: ["Magnesite, very often sold as howlite", White resin with printed veins]
similar_crystals:
  - slug: magnesite
    distinction: Magnesite is about a fifth denser and its veins tend to be browner.
  - slug: marble
    distinction: Marble has a sugary sparkle and fizzes under a drop of acid.
  - slug: dendritic-opal
    distinction: Dendritic opal is harder, with black fern shapes instead of grey threads.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#F5F4F0", "#8D8F93"]
