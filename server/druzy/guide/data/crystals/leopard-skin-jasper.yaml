name: Leopard skin jasper
aliases: [Leopard jasper, Leopardite, Leopard skin rhyolite, Jaguar stone]
summary: Spotted rhyolite
description: >-
  Each ringed spot is a little ball of crystals that grew outwards as sticky lava cooled. That makes
  it a rhyolite rather than a true jasper, with iron supplying the tan and pink coat.
colours: [brown, pink, yellow, black]
chakra_tags: [root, sacral]
intention_tags: [protection, grounding, confidence]
zodiac_signs: [gemini, scorpio]
hardness_min: 6
hardness_max: 7
composition: Silica-rich rhyolite of quartz and feldspar
streak: white
lustres: [dull, waxy, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.5
specific_gravity_max: 2.7
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its markings have made it a favourite in modern shamanic practice, where it stands for kinship
  with animals.
care_tips: >-
  Some spots are more porous than others and darken with hand cream. Warm water and soap will even
  them out.
origins: [Mexico, Peru]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: ocean-jasper
    distinction: >-
      Ocean jasper has translucent patches and sparkling pockets, often among greens and whites.
  - slug: dalmatian-jasper
    distinction: >-
      Dalmatian stone has solid black dots on cream, with no rings around them.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#C99672", "#45302A"]
