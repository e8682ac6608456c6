name: Lazulite
aliases: [Blue spar]
summary: Blue magnesium aluminium phosphate
description: >-
  One letter separates it from lazurite, but the two are unrelated. The Yukon yields glossy,
  ink-blue wedges, and Georgia's Graves Mountain has sky-blue pyramids set in sugary quartzite.
colours: [blue]
chakra_tags: [third_eye]
intention_tags: [clarity, intuition]
zodiac_signs: []
hardness_min: 5.5
hardness_max: 6
composition: MgAl₂(PO₄)₂(OH)₂
streak: white
lustres: [vitreous, dull]
transparencies: [translucent, opaque]
specific_gravity_min: 3.1
specific_gravity_max: 3.24
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A few modern writers call it a stone of heaven and suggest it for quiet contemplation.
care_tips: >-
  Its sharp edges chip easily, so box it alone. Hold a torch behind dark crystals to see their real
  blue.
origins: [Canada, United States, Austria, Pakistan, Brazil]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: lazurite
    distinction: >-
      Lazurite leaves a blue streak and sits in marble with pyrite; lazulite's streak is white.
  - slug: azurite
    distinction: >-
      Azurite is softer and fizzes in dilute acid.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#1D4A94", "#4C93C9"]
