name: Hornblende
aliases: []
summary: Common dark amphibole
description: >-
  The glossy black splinters in granite and many other rocks are often this. German miners named it
  with their word for deceiver, since it shone like an ore and gave no metal.
colours: [black, green, brown]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5
hardness_max: 6
composition: Ca₂(Mg,Fe,Al)₅(Al,Si)₈O₂₂(OH)₂
streak: grey
lustres: [vitreous, dull]
transparencies: [opaque, translucent]
specific_gravity_min: 2.9
specific_gravity_max: 3.5
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Solid crystals are fine to hold, but fibrous amphiboles can grow with it. Avoid making dust, and
  box any hairy pieces.
properties: >-
  It has little lore, but every geology student learns it, and large, well-ended crystals are
  uncommon prizes.
care_tips: >-
  Wash solid crystals with water and a soft brush, watching for splinters along broken edges.
origins: [Norway, Canada, Italy, Czechia, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: augite
    distinction: Augite's cleavages meet almost squarely; hornblende's make a diamond shape.
  - slug: black-tourmaline
    distinction: Black tourmaline is triangular in section and breaks without flat cleavage faces.
artwork:
  shape: column
  pattern: striped
  colours: ["#1F2622", "#4B5A4C"]
