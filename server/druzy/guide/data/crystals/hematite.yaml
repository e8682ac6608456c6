name: Hematite
aliases: [Haematite, Kidney ore, Specularite, Specular hematite, Iron rose]
summary: Iron oxide
description: >-
  Polished, it is a gunmetal mirror; powdered, it is as red as the blood it is named after. It is
  the world's main iron ore and the pigment in red ochre.
colours: [silver, grey, black, red]
chakra_tags: [root]
intention_tags: [grounding, protection, confidence]
zodiac_signs: [aries, aquarius, capricorn]
hardness_min: 5.5
hardness_max: 6.5
composition: Fe₂O₃
streak: red
lustres: [metallic, dull]
transparencies: [opaque]
specific_gravity_min: 4.9
specific_gravity_max: 5.3
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Pliny recorded a belief that it won petitions and lawsuits; now its weight in the palm is said to
  be grounding.
care_tips: >-
  Dry it well after a rinse, as porous pieces can stain. It is brittle, and rings made of it snap if
  knocked.
origins: [Brazil, Morocco, United Kingdom, South Africa, Australia]
ethical_notes: ""
ethical_sources: []
treatments: [Beads are often given rainbow coatings]
imitations: ["Hematine, a man-made material that usually clings to a magnet"]
similar_crystals:
  - slug: magnetic-hematite
    distinction: >-
      Beads that snap together are a man-made ceramic; natural hematite barely notices a magnet.
  - slug: magnetite
    distinction: Magnetite pulls hard on a magnet and streaks black.
  - slug: goethite
    distinction: Goethite's streak is ochre brown instead of rust red.
artwork:
  shape: botryoidal
  pattern: plain
  colours: ["#4A4C55", "#A2A6B0"]
