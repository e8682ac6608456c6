name: Zebra calcite
aliases: []
summary: Dark and white striped calcite
description: >-
  White calcite alternates with layers darkened by iron, manganese or organic matter. Each stripe
  records a change in the water from which the stone was slowly deposited.
colours: [white, black, brown, grey]
chakra_tags: [root, crown]
intention_tags: [grounding, clarity]
zodiac_signs: [cancer]
hardness_min: 3
hardness_max: 3
composition: CaCO₃
streak: white
lustres: [vitreous, waxy]
transparencies: [opaque, translucent]
specific_gravity_min: 2.7
specific_gravity_max: 2.72
crystal_system: trigonal
magnetism: none
variety_of: Calcite
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its stripes are taken as a prompt to look at both sides of a question before settling it.
care_tips: >-
  Bathroom sprays etch it and a fall can part the layers, so find it a dry shelf away from the edge.
origins: [Mexico, Pakistan]
ethical_notes: ""
ethical_sources: []
treatments: [Rough chunks smoothed in acid, Waxed]
imitations: []
similar_crystals:
  - slug: zebra-jasper
    distinction: Quartz-rich zebra jasper resists a steel point and does not fizz in acid.
  - slug: banded-calcite
    distinction: Most banded calcite is honey, cream or green, with gentler contrast.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#F1ECE2", "#4A3A32"]
