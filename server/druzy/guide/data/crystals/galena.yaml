name: Galena
aliases: [Lead glance, Galenite]
summary: Lead sulfide
description: >-
  Startlingly heavy and bright as a new nail, it breaks into perfect little cubes. It is the chief
  ore of lead, a major source of silver, and was the crystal in early crystal radios.
colours: [silver, grey]
chakra_tags: [root]
intention_tags: [grounding, change]
zodiac_signs: [capricorn]
hardness_min: 2.5
hardness_max: 2.75
composition: PbS
streak: grey
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 7.2
specific_gravity_max: 7.6
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  It is about 87% lead. Wear gloves or wash well afterwards, never make dust, and keep it from
  children and pets.
properties: >-
  Alchemists assigned lead to Saturn and hoped to turn it into gold, so its ore has come to stand
  for transformation.
care_tips: >-
  Damp air dulls it and can raise a poisonous white powder. Keep it dry in a closed case, on a low
  shelf.
origins: [United States, Peru, Bulgaria, Morocco, Mexico]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: [Moroccan geodes lined with glued-on crushed galena]
similar_crystals:
  - slug: stibnite
    distinction: Stibnite grows in long grooved blades and is much less dense.
  - slug: pyrite
    distinction: >-
      Pyrite cubes are brassy and finely grooved, never lead grey.
  - slug: hematite
    distinction: Hematite is far harder and does not break into stepped cubes.
artwork:
  shape: cubes
  pattern: plain
  colours: ["#8D949E", "#4B515B"]
