name: Unakite
aliases: [Unakite jasper, Epidotised granite]
summary: Pink and green altered granite
description: >-
  Hot fluids turned part of a granite into pistachio-green epidote and left its salmon feldspar
  untouched. It is named after the Unaka Mountains, between Tennessee and North Carolina.
colours: [green, pink]
chakra_tags: [heart]
intention_tags: [change, calm, grounding]
zodiac_signs: [scorpio]
hardness_min: 6
hardness_max: 7
composition: Epidote, orthoclase and quartz
streak: white
lustres: [vitreous, dull]
transparencies: [opaque]
specific_gravity_min: 2.85
specific_gravity_max: 3.2
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  By modern custom it is given to expectant parents, as an emblem of things that grow in their own
  time.
care_tips: >-
  This is a forgiving stone for pockets and children's collections, and a nailbrush deals with any
  grime.
origins: [United States, South Africa, Brazil, China]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: ruby-in-zoisite
    distinction: Ruby in zoisite has crimson spots and black flecks in a brighter green.
  - slug: dragon-blood-stone
    distinction: Dragon blood stone is finer grained, with deep red in place of salmon pink.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#728C45", "#E8987E"]
