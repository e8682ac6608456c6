name: Tiger iron
aliases: [Mugglestone, Tiger iron jasper]
summary: Banded tiger's eye, jasper and hematite
description: >-
  Ribbons of golden tiger's eye, red jasper and steely hematite, folded together in Western
  Australia. The iron settled on a sea floor more than two billion years ago.
colours: [gold, red, grey, brown]
chakra_tags: [root, solar_plexus, sacral]
intention_tags: [energy, grounding, confidence]
zodiac_signs: [leo]
hardness_min: 5.5
hardness_max: 7
composition: Quartz (SiO₂) banded with hematite (Fe₂O₃)
streak: red
lustres: [silky, metallic, vitreous]
transparencies: [opaque]
specific_gravity_min: 3
specific_gravity_max: 3.5
crystal_system: mixed
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  With three stones in one, it has a reputation for stamina and is a favourite charm of people who
  work long shifts.
care_tips: >-
  Towel it off after rinsing so that no rust starts in the seams. Have it sawn only wet, as the
  golden bands can hold asbestos fibres.
origins: [Australia, South Africa]
ethical_notes: ""
ethical_sources: []
treatments: [Seams filled with resin]
imitations: []
similar_crystals:
  - slug: tigers-eye
    distinction: Tiger's eye alone is lighter and has no red or metallic grey layers.
  - slug: pietersite
    distinction: Pietersite is broken into stormy swirls instead of continuous bands.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#B9822A", "#5C2420"]
