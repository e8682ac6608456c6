name: Sceptre quartz
aliases: [Scepter quartz, Sceptre amethyst]
summary: Quartz with an overgrown tip
description: >-
  A slim quartz crystal stopped growing, then a fresh pulse of fluid built a wider head on its tip.
  The two generations often differ, with an amethyst or smoky cap on a pale stem.
colours: [colourless, purple, brown, white]
chakra_tags: [crown, solar_plexus]
intention_tags: [confidence, clarity]
zodiac_signs: [leo]
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.65
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The regal outline has made it a modern talisman for people stepping up to lead.
care_tips: >-
  The neck is the weak point, so support the head when you lift it. Purple and smoky caps last best
  in shade.
origins: [Namibia, Madagascar, United States, Mexico, Brazil]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations:
  - Points carved to a sceptre shape, with no growth lines on the stem
  - Two crystals glued together
similar_crystals:
  - slug: elestial-quartz
    distinction: Elestial quartz has many stepped, overlapping tips instead of one cap on a stalk.
artwork:
  shape: point
  pattern: cloudy
  colours: ["#E9E4F0", "#9B78C8"]
