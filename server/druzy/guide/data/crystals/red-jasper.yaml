name: Red jasper
aliases: []
summary: Opaque iron-red quartz
description: >-
  Microscopic quartz packed with so much hematite that no light gets through. It takes a fine
  polish, and has been cut into beads, seals and amulets for thousands of years.
colours: [red, brown]
chakra_tags: [root, sacral]
intention_tags: [grounding, energy, protection]
zodiac_signs: [aries, scorpio]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with hematite
streak: white
lustres: [vitreous, waxy, dull]
transparencies: [opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.91
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Egyptians carved it into the knot of Isis, an amulet laid at the neck of the dead in the belief
  that it would guard them.
care_tips: >-
  Soap, sun and pocket wear do it no harm. Just keep it from rubbing against softer tumbles.
origins: [India, South Africa, Brazil, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Dyed magnesite, which a knife scratches to white"]
similar_crystals:
  - slug: carnelian
    distinction: "Hold a torch behind it: carnelian glows orange, while jasper stays dark."
  - slug: brecciated-jasper
    distinction: Brecciated jasper is a mosaic of angular fragments with grey or white seams.
  - slug: red-aventurine
    distinction: Red aventurine looks grainy and glints under a lamp.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#B03A28", "#7E2518"]
