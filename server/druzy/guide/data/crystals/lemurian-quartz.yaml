name: Lemurian quartz
aliases: [Lemurian seed crystal, Lemurian seed quartz, Lemurian]
summary: Quartz with ladder-like grooves
description: >-
  This trade name was coined for tapering, frosted points from Brazil's Serra do Cabral. The barcode
  ridges on alternate sides are growth lines, which ordinary quartz can have too.
colours: [colourless, pink, white]
chakra_tags: [crown, third_eye]
intention_tags: [intuition, clarity]
zodiac_signs: []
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
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Believers say that the people of a mythical land, Lemuria, stored their knowledge in the grooves
  for a thumb to read.
care_tips: >-
  Brush along the ridges to lift grime. Any pink blush is a thin coat of iron oxide, which rust
  removers will strip.
origins: [Brazil, Colombia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Polished quartz with machine-cut grooves, too evenly spaced"]
similar_crystals:
  - slug: clear-quartz
    distinction: >-
      It is the same mineral; the name is kept for tapering points with strong ridges on alternate
      faces.
artwork:
  shape: point
  pattern: striped
  colours: ["#F3EAEA", "#D9C3C6"]
