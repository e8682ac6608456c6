name: Dragon blood stone
aliases: [Dragon blood jasper, Dragon's blood jasper]
summary: Green rock with red patches
description: >-
  Brick-red blotches run through a mottled green ground in this carving rock. Dealers usually
  describe it as epidote with piemontite, though the name is put on more than one material.
colours: [green, red]
chakra_tags: [heart, root]
intention_tags: [confidence, energy, creativity]
zodiac_signs: [leo]
hardness_min: 6
hardness_max: 7
composition: Variable rock, usually described as epidote, piemontite and quartz
streak: white
lustres: [waxy, vitreous, dull]
transparencies: [opaque]
specific_gravity_min: 2.6
specific_gravity_max: 3.2
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: unknown
toxicity_note: ""
properties: >-
  The sellers' tale makes the green a dragon's hide and the red its blood, so it is carried for
  nerve.
care_tips: >-
  Its minerals wear at different rates, so use soap and a cloth rather than anything gritty that
  would pit the polish.
origins: [South Africa, Australia, China]
ethical_notes: ""
ethical_sources: []
treatments: [Waxed]
imitations: []
similar_crystals:
  - slug: bloodstone
    distinction: Bloodstone is a darker, smoother green with small, sharp red spots.
  - slug: unakite
    distinction: Unakite's patches are salmon pink and coarsely grained.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#5E8F55", "#9E2A2B"]
