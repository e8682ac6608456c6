name: Lava stone
aliases: [Lava rock, Scoria, Basalt, Vesicular basalt]
summary: Bubbly volcanic rock
description: >-
  Every pit was a bubble of gas, caught as runny basalt set hard. Black pieces are fresh; brick-red
  ones met the air while still hot enough for their iron to oxidise.
colours: [black, grey, brown, red]
chakra_tags: [root]
intention_tags: [grounding, energy, confidence]
zodiac_signs: [taurus, cancer]
hardness_min: 5
hardness_max: 6
composition: Basaltic rock of plagioclase, pyroxene and glass
streak: grey
lustres: [dull]
transparencies: [opaque]
specific_gravity_min: 1.5
specific_gravity_max: 2.9
crystal_system: mixed
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Born of fire, it is worn as a token of strength and of starting again after everything has
  changed.
care_tips: >-
  Scented oil soaks into the pores and turns stale. Scrub it out with a toothbrush and washing-up
  liquid.
origins: [Indonesia, Iceland, Italy, Mexico, China]
ethical_notes: ""
ethical_sources: []
treatments: [Beads usually waxed and often dyed]
imitations: [Moulded ceramic or resin beads with identical pits]
similar_crystals:
  - slug: pumice
    distinction: >-
      Pumice is pale, has much finer pores and usually floats.
  - slug: meteorite
    distinction: >-
      A meteorite is solid and heavy, without a froth of bubble holes.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#3A3634", "#121110"]
