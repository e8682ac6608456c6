name: Cerussite
aliases: [White lead ore]
summary: Lead carbonate
description: >-
  It twins into snowflake stars and open lattices, and clear pieces flash with more fire than
  diamond. A man-made lead carbonate, ceruse, was the face paint that poisoned fashionable
  Elizabethans.
colours: [colourless, white, grey, yellow]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 3
hardness_max: 3.5
composition: PbCO₃
streak: white
lustres: [adamantine, vitreous, resinous]
transparencies: [transparent, translucent]
specific_gravity_min: 6.53
specific_gravity_max: 6.58
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  Its lead is readily absorbed if swallowed or inhaled. Wear gloves, and keep it cased where
  children and pets cannot get at it.
properties: >-
  An unbroken snowflake from Tsumeb in Namibia is one of mineral collecting's great trophies.
care_tips: >-
  It is so brittle that a jolt or a hot lamp can crack it. Fix it in a padded box and never trust it
  to the post.
origins: [Namibia, Morocco, Australia, Iran, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: anglesite
    distinction: Anglesite forms simple, untwinned blades and blocks.
  - slug: calcite
    distinction: Calcite has less than half the heft and a quieter shine.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#F2EFE6", "#BDB8A8"]
