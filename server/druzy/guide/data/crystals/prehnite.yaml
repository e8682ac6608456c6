name: Prehnite
aliases: [Grape jade, Cape emerald, Prehnite with epidote]
summary: Glowing pale green silicate
description: >-
  It lines hollows in basalt with mounds like peeled grapes, often speared by dark epidote.
  Honouring Colonel Hendrik von Prehn, it is usually counted the first mineral named after a person.
colours: [green, yellow, white]
chakra_tags: [heart, solar_plexus]
intention_tags: [calm, intuition, sleep]
zodiac_signs: [libra, virgo]
hardness_min: 6
hardness_max: 6.5
composition: Ca₂Al(AlSi₃O₁₀)(OH)₂
streak: white
lustres: [vitreous, waxy, pearly]
transparencies: [translucent]
specific_gravity_min: 2.8
specific_gravity_max: 2.95
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Believers use it for remembering dreams and, more practically, for finding the will to clear out
  cupboards.
care_tips: >-
  Lukewarm soapy water is fine, but never steam it, as heat can split its fibrous balls from the
  centre.
origins: [Mali, Australia, South Africa, China, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Frosted green glass, without the fine radiating fibres"]
similar_crystals:
  - slug: chrysoprase
    distinction: >-
      Chrysoprase is a stronger, bluer green with no fibres or dark needles inside.
  - slug: jade
    distinction: >-
      Jade is less see-through and never grows in bubbly crusts.
  - slug: green-calcite
    distinction: >-
      Green calcite is much softer and breaks into flat-sided blocks.
artwork:
  shape: botryoidal
  pattern: cloudy
  colours: ["#C3DC92", "#8DB872"]
