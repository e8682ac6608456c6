name: Turritella agate
aliases: [Elimia agate, Turritella jasper, Snail agate]
summary: Fossil snails in chalcedony
description: >-
  Brown chalcedony crammed with spiral shells from a Wyoming lake of about 50 million years ago. The
  snails were misnamed: they are freshwater Elimia, not the sea snail Turritella.
colours: [brown, black, white]
chakra_tags: [root]
intention_tags: [grounding, protection]
zodiac_signs: [cancer]
hardness_min: 6.5
hardness_max: 7
composition: Chalcedony (SiO₂) with silicified shells
streak: white
lustres: [waxy, vitreous, dull]
transparencies: [opaque, translucent]
specific_gravity_min: 2.55
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Family historians have adopted it, as it is said to keep a person in touch with ancestors and home
  ground.
care_tips: >-
  Some shells are hollow and hold water, so shake it out and let it dry fully before putting it
  away.
origins: [United States]
ethical_notes: ""
ethical_sources: []
treatments: [Hollow shells filled with resin]
imitations: []
similar_crystals:
  - slug: fossil-coral
    distinction: Fossil coral shows repeating flower shapes instead of pointed spirals.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#3E2B1E", "#DCC7A0"]
