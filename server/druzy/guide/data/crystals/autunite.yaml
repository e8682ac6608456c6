name: Autunite
aliases: [Meta-autunite, Calco-uranite]
summary: Radioactive calcium uranium phosphate
description: >-
  Square lemon-lime plates stack into fans in weathered granite, and glow a fierce green under
  ultraviolet light. Named after Autun in France, it is nearly half uranium by weight.
colours: [yellow, green]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2
hardness_max: 2.5
composition: Ca(UO₂)₂(PO₄)₂·10–12H₂O
streak: yellow
lustres: [vitreous, pearly]
transparencies: [transparent, translucent]
specific_gravity_min: 3.1
specific_gravity_max: 3.2
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: avoid
toxicity_rating: toxic
toxicity_note: >-
  Radioactive, and it releases radon and sheds uranium-rich flakes. Use gloves and store it sealed,
  away from lived-in rooms, children and pets.
properties: >-
  Fluorescent-mineral collectors rank the thick fans from Washington's Daybreak mine above all
  others.
care_tips: >-
  Warmth and dry air turn it dull and crumbly. Keep its labelled box shut, somewhere cool, dark and
  well ventilated.
origins: [France, Portugal, United States, Brazil, China]
ethical_notes: ""
ethical_sources: []
treatments: [Consolidated with lacquer to slow flaking]
imitations: []
similar_crystals:
  - slug: torbernite
    distinction: Torbernite is emerald green and does not glow under ultraviolet light.
artwork:
  shape: blade
  pattern: plain
  colours: ["#DDE83A", "#8DB82A"]
