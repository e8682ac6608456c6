name: Grossular
aliases: [Grossularite, Grossular garnet, Gooseberry garnet, Rosolite]
summary: Calcium aluminium garnet
description: >-
  The first crystals described were round, pale green and named after the gooseberry. It forms in
  baked limestone and has the widest palette of any garnet, from colourless to honey and raspberry.
colours: [green, yellow, pink, brown]
chakra_tags: [heart, solar_plexus]
intention_tags: [abundance, joy]
zodiac_signs: [capricorn, aquarius]
hardness_min: 6.5
hardness_max: 7.5
composition: Ca₃Al₂(SiO₄)₃
streak: white
lustres: [vitreous, resinous]
transparencies: [translucent, transparent, opaque]
specific_gravity_min: 3.57
specific_gravity_max: 3.73
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its fruit-like crystals have made it a harvest stone in modern lore, linked with plenty and
  gratitude.
care_tips: >-
  The crystals are sturdy, but often sit in soft calcite. Wash the piece without acid so that they
  stay put.
origins: [Mexico, Mali, Canada, Kenya, Russia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: andradite
    distinction: Andradite has a brighter, almost diamond-like lustre and is a little heavier.
  - slug: vesuvianite
    distinction: Vesuvianite forms square prisms instead of ball-shaped crystals.
artwork:
  shape: cubes
  pattern: cloudy
  colours: ["#A7B85E", "#E0D08A"]
