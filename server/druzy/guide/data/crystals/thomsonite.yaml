name: Thomsonite
aliases: [Lintonite]
summary: Eye-patterned zeolite
description: >-
  Radiating needles fill bubbles in old lava and wear free as pebbles with pink, cream and green
  eyes. Those from Lake Superior's north shore are polished as gems; Indian ones form golden balls.
colours: [white, pink, green, yellow]
chakra_tags: [heart, third_eye]
intention_tags: [clarity]
zodiac_signs: [gemini]
hardness_min: 5
hardness_max: 5.5
composition: NaCa₂Al₅Si₅O₂₀·6H₂O
streak: white
lustres: [vitreous, pearly, silky]
transparencies: [translucent, opaque]
specific_gravity_min: 2.23
specific_gravity_max: 2.4
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Minnesota beachcombers count an eyed pebble as a lucky find, and shop lore says it untangles
  woolly thinking.
care_tips: >-
  Cabochons can flake along their radiating fibres, so a full bezel is kinder to them than claws.
origins: [United States, India, United Kingdom, Faroe Islands]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: lake-superior-agate
    distinction: Agate from the same beaches is harder and has bands without radiating fibres.
  - slug: ocean-jasper
    distinction: Ocean jasper has similar orbs but a knife cannot scratch it.
artwork:
  shape: botryoidal
  pattern: striped
  colours: ["#F0C0B4", "#5E8266"]
