name: Olivenite
aliases: [Wood copper]
summary: Olive-green copper arsenate
description: >-
  Cornwall's copper mines made it famous, as dark olive prisms and velvety tufts. One fibrous form
  is so brown and grained that the miners named it wood copper.
colours: [green, brown]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 3
hardness_max: 3
composition: Cu₂(AsO₄)(OH)
streak: green
lustres: [vitreous, adamantine, silky]
transparencies: [translucent, opaque]
specific_gravity_min: 4.1
specific_gravity_max: 4.46
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  This is a compound of copper and arsenic. Touch it as little as you can, wash afterwards and keep
  it from children and pets.
properties: >-
  Old Cornish pieces are treasured as relics of mines long flooded, and no mystical use is recorded.
care_tips: >-
  The needles shed if disturbed, so leave it uncleaned in a small sealed box.
origins: [United Kingdom, Namibia, United States, Greece]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: libethenite
    distinction: >-
      Libethenite makes stubbier, deeper green crystals, though only analysis settles it.
  - slug: epidote
    distinction: >-
      Epidote has a similar colour but is far harder and is not tied to copper ores.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#66702B", "#2E3A17"]
