name: Nickeline
aliases: [Niccolite, Kupfernickel]
summary: Copper-coloured nickel arsenide
description: >-
  Saxon miners took it for copper ore, got no copper from it and blamed a goblin: Kupfernickel. The
  metal finally drawn from it in 1751 kept the goblin's half of the name.
colours: [pink, red, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5
hardness_max: 5.5
composition: NiAs
streak: black
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 7.7
specific_gravity_max: 7.8
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  It is more than half arsenic, and its nickel can irritate skin. Wear gloves, make no dust and keep
  it from children.
properties: >-
  Mining legend held it to be bewitched, and collectors still want it for that story.
care_tips: >-
  Damp brings out a green bloom that also holds arsenic. Store it dry and closed, and do not polish
  off the tarnish.
origins: [Germany, Canada, Morocco]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: copper
    distinction: >-
      Copper forms wires and branches, while nickeline comes as paler, solid lumps.
  - slug: bornite
    distinction: >-
      Bornite is lighter and soon tarnishes purple and blue.
artwork:
  shape: botryoidal
  pattern: plain
  colours: ["#CF9678", "#6E5850"]
