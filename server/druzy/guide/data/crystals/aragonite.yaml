name: Aragonite
aliases: [Sputnik aragonite, Aragonite star cluster, Flos ferri, Brown aragonite]
summary: Calcium carbonate
description: >-
  It has calcite's chemistry in a denser arrangement, the one that oysters use for pearls. Moroccan
  clusters burst outwards in rust-coloured columns, each made of crystals twinned into a false
  hexagon.
colours: [brown, orange, white, yellow]
chakra_tags: [root, sacral]
intention_tags: [grounding, calm]
zodiac_signs: [capricorn]
hardness_min: 3.5
hardness_max: 4
composition: CaCO₃
streak: white
lustres: [vitreous, resinous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.93
specific_gravity_max: 2.95
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Star clusters are regarded as earth stones, kept to encourage patience when life feels scattered.
care_tips: >-
  The arms of a cluster snap off in a pocket or pouch. Give it a shelf, and use a dry brush on the
  clay between them.
origins: [Morocco, Spain, Mexico, Namibia, China]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: calcite
    distinction: >-
      Calcite cleaves into neat rhombs, whereas aragonite breaks unevenly and is a little heavier.
  - slug: vanadinite
    distinction: >-
      Vanadinite is redder, much heavier and sits on matrix instead of radiating from a centre.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#C7773F", "#F0D2A8"]
