name: Gaspeite
aliases: [Allura]
summary: Nickel carbonate
description: >-
  Few stones match its sharp Granny Smith green, usually netted with brown. It is named after
  Quebec's Gaspé Peninsula, but the jewellery material came from nickel mines in Western Australia.
colours: [green, yellow, brown]
chakra_tags: [heart, solar_plexus]
intention_tags: [joy, grounding]
zodiac_signs: []
hardness_min: 4.5
hardness_max: 5
composition: (Ni,Mg,Fe)CO₃
streak: green
lustres: [vitreous, dull]
transparencies: [opaque, translucent]
specific_gravity_min: 3.7
specific_gravity_max: 3.71
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Nickel carbonate can trigger skin allergy, and its dust is a cancer risk. Never cut it dry, and
  wash after handling rough.
properties: >-
  Its lore is recent, and presents it as a stone for noticing small wonders in an ordinary day.
care_tips: >-
  Choose a closed-back setting so that it does not rest on your skin, and wipe it clean without
  acids.
origins: [Australia, Canada]
ethical_notes: ""
ethical_sources: []
treatments: [Often stabilised with resin]
imitations: [Dyed magnesite, Block made from powder and resin]
similar_crystals:
  - slug: variscite
    distinction: Variscite is a cooler mint green and much lighter in the hand.
  - slug: chrysoprase
    distinction: Chrysoprase lets light through and resists a steel point.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#9BCB3C", "#7A5632"]
