name: Torbernite
aliases: [Chalcolite, Copper uranite]
summary: Radioactive copper uranium phosphate
description: >-
  Square, emerald-green plates stack up like tiny books where uranium ore has weathered in granite.
  In dry air they lose water and cloud over, becoming metatorbernite.
colours: [green]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2
hardness_max: 2.5
composition: Cu(UO₂)₂(PO₄)₂·12H₂O
streak: green
lustres: [vitreous, pearly, waxy]
transparencies: [transparent, translucent]
specific_gravity_min: 3.2
specific_gravity_max: 3.22
crystal_system: tetragonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: avoid
toxicity_rating: toxic
toxicity_note: >-
  It is radioactive, gives off radon and sheds uranium-bearing flakes. Use gloves, never wear it,
  and keep it out of living rooms and away from children.
properties: >-
  This is strictly a specialist's specimen, admired for its green and once followed by prospectors
  as a sign of uranium.
care_tips: >-
  Leave it in a sealed, labelled box in a cool, ventilated store that nobody sleeps near, and open
  it only outdoors.
origins: [DR Congo, France, United Kingdom, Portugal, Germany]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: autunite
    distinction: >-
      Autunite is yellower and blazes green under ultraviolet light, while torbernite stays dark.
artwork:
  shape: cubes
  pattern: plain
  colours: ["#1FA24E", "#0C6234"]
