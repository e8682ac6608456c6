name: Enstatite
aliases: [Chrome enstatite]
summary: Magnesium pyroxene
description: >-
  Common in the mantle and in meteorites, it has even been detected in the dust around dying stars.
  Its name is Greek for opponent, because it refused to melt under the blowpipe.
colours: [brown, green, grey, colourless]
chakra_tags: [root]
intention_tags: [confidence]
zodiac_signs: [aries]
hardness_min: 5
hardness_max: 6
composition: Mg₂Si₂O₆
streak: grey
lustres: [vitreous, pearly]
transparencies: [translucent, opaque, transparent]
specific_gravity_min: 3.2
specific_gravity_max: 3.3
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  What little lore it has follows from the name, making it a stone for standing your ground fairly.
care_tips: >-
  With two cleavages and modest hardness, it lasts better in earrings or a gem jar than in a ring.
origins: [Tanzania, Sri Lanka, Myanmar, India, Norway]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: bronzite
    distinction: Bronzite is the iron-bearing kind and has a metallic bronze shimmer.
  - slug: diopside
    distinction: Diopside tends to a purer green; cut stones need a refractometer to separate.
artwork:
  shape: column
  pattern: plain
  colours: ["#7A6B35", "#B3A86A"]
