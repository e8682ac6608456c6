name: Bismuth
aliases: [Bismuth crystal, Rainbow bismuth, Hopper bismuth]
summary: Metal crystal grown from a melt
description: >-
  Those rainbow staircases are grown in a pan of molten metal, where edges solidify faster than
  faces and an oxide film supplies the colours. Natural bismuth exists too, mostly as plain
  pinkish-silver lumps.
colours: [multicolour, silver, gold, blue]
chakra_tags: [crown, root]
intention_tags: [change, clarity, energy]
zodiac_signs: [aquarius]
hardness_min: 2
hardness_max: 2.5
composition: Bi
streak: grey
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 9.7
specific_gravity_max: 9.8
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: true
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its steps have made it a modern emblem of tackling big changes one stage at a time.
care_tips: >-
  Though a metal, it shatters if dropped. Hold it by the base, since rubbing wears the colour back
  to grey.
origins: [Germany, China, United Kingdom, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Colour controlled by how the crystal cools in air]
imitations: []
similar_crystals:
  - slug: bornite
    distinction: Peacock ore is a rough lump with no square steps, and about half as heavy.
  - slug: silicon-carbide
    distinction: Silicon carbide is light, spiky and hard enough to scratch glass.
artwork:
  shape: cubes
  pattern: striped
  colours: ["#C04FB5", "#2FB5C4"]
