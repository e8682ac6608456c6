name: Zincite
aliases: [Red zinc ore]
summary: Zinc oxide, usually furnace-grown
description: >-
  Natural zincite is a deep red ore, rare outside New Jersey. The clear orange and green spears in
  shops are a by-product, grown from vapour in the flues of Polish zinc smelters.
colours: [orange, red, yellow, green]
chakra_tags: [sacral, root]
intention_tags: [energy, creativity]
zodiac_signs: [taurus, libra]
hardness_min: 4
hardness_max: 4
composition: ZnO
streak: orange
lustres: [adamantine, resinous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 5.64
specific_gravity_max: 5.68
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Smelter-grown pieces may carry traces of lead or cadmium, and the dust irritates lungs. Wash your
  hands after handling them.
properties: >-
  Born in a furnace, it is reputed among crystal workers to rekindle drive and appetite for making
  things.
care_tips: >-
  The slender spears are brittle and acids frost them, so lay them on padding and wipe off
  fingerprints.
origins: [Poland, United States, Namibia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Furnace-grown crystals offered as natural, given away by their clarity"]
similar_crystals:
  - slug: crocoite
    distinction: Crocoite forms thinner, often hollow prisms on a rusty matrix.
  - slug: realgar
    distinction: Realgar is lighter and softer, and grows a yellow powder in the light.
artwork:
  shape: point
  pattern: plain
  colours: ["#F0641A", "#C0220F"]
