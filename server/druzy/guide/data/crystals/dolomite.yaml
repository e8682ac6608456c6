name: Dolomite
aliases: [Pearl spar, Pink dolomite]
summary: Calcium magnesium carbonate
description: >-
  Its small pearly crystals curve like saddles, a habit that few other minerals share. The Italian
  Dolomites are built of it and took their name from the stone, not the other way round.
colours: [white, pink, grey, colourless]
chakra_tags: [heart, root]
intention_tags: [calm, grounding]
zodiac_signs: [aries]
hardness_min: 3.5
hardness_max: 4
composition: CaMg(CO₃)₂
streak: white
lustres: [vitreous, pearly]
transparencies: [translucent, transparent, opaque]
specific_gravity_min: 2.84
specific_gravity_max: 2.87
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Steady and unshowy, it stands in modern lore for giving without keeping count.
care_tips: >-
  A brief rinse does no harm if you dry it promptly. Bathroom sprays and lemon juice take off the
  pearly sheen.
origins: [Spain, United States, Morocco, Brazil, China]
ethical_notes: ""
ethical_sources: []
treatments: [Massive white pieces dyed for beads]
imitations: []
similar_crystals:
  - slug: calcite
    distinction: Calcite fizzes briskly in cold dilute acid; dolomite hardly does until powdered.
  - slug: ankerite
    distinction: >-
      Ankerite is more tan and weathers rusty, though only analysis separates them for sure.
artwork:
  shape: cluster
  pattern: cloudy
  colours: ["#F0CFCB", "#FBF3EC"]
