name: Brecciated jasper
aliases: [Breccia jasper]
summary: Broken and recemented jasper
description: >-
  Earth movements shattered this red jasper, and silica glued the shards back together where they
  lay. Polished, it looks like crazy paving in brick, cream and steely hematite.
colours: [red, brown, white, grey]
chakra_tags: [root, sacral]
intention_tags: [grounding, energy, confidence]
zodiac_signs: [aries, scorpio]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with iron oxides
streak: white
lustres: [waxy, vitreous, dull]
transparencies: [opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.9
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Having been broken and made whole, it is a popular token for starting over after a setback.
care_tips: >-
  Soap dries white in the tiny pits along its seams, so rinse it well.
origins: [South Africa, India, Brazil, Madagascar, Australia]
ethical_notes: ""
ethical_sources: []
treatments: [Pits sealed with wax or resin]
imitations: []
similar_crystals:
  - slug: red-jasper
    distinction: Red jasper is one continuous colour, with no angular fragments.
  - slug: poppy-jasper
    distinction: Poppy jasper is patterned with round orbs instead of shards.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#9C3226", "#DCC7B2"]
