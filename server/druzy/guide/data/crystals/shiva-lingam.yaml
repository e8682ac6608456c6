name: Shiva lingam
aliases: [Narmada lingam, Banalinga, Shiva lingham, Narmadeshwar]
summary: Polished Narmada river stone
description: >-
  Fine-grained, quartz-rich cobbles from India's Narmada river, ground by hand into a long egg
  shape. Iron oxide paints each tan stone with its own maroon bands and patches.
colours: [brown, grey, red]
chakra_tags: [root, sacral]
intention_tags: [energy, grounding, creativity]
zodiac_signs: [scorpio]
hardness_min: 6.5
hardness_max: 7
composition: Fine-grained quartz with iron oxides
streak: white
lustres: [dull, waxy]
transparencies: [opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.65
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Hindus revere it as a form of the god Shiva, and bathe it and offer it flowers in temples and home
  shrines.
care_tips: >-
  It rolls off shelves with ease, so seat it in a stand. Oil deepens the colours but is hard to get
  out again.
origins: [India]
ethical_notes: ""
ethical_sources: []
treatments: ["Shaped by hand, then waxed or oiled"]
imitations: ["Painted cement or resin, with markings only skin deep"]
similar_crystals:
  - slug: polychrome-jasper
    distinction: Polychrome jasper is glossier and swirls with teal, pink and mustard.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#B39B80", "#7A3B2E"]
