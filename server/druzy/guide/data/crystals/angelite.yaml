name: Angelite
aliases: [Blue anhydrite, Angeline]
summary: Pale blue anhydrite
description: >-
  A powder-blue form of anhydrite from Peru, dug as nodules with a white rind and often freckled
  with rusty hematite. It reached crystal shops only in the late 1980s.
colours: [blue, white, grey]
chakra_tags: [throat, third_eye, crown]
intention_tags: [calm, communication, sleep]
zodiac_signs: [aquarius]
hardness_min: 3
hardness_max: 3.5
composition: CaSO₄
streak: white
lustres: [waxy, pearly, dull]
transparencies: [opaque]
specific_gravity_min: 2.9
specific_gravity_max: 2.98
crystal_system: orthorhombic
magnetism: none
variety_of: Anhydrite
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  As the name suggests, believers keep it to feel close to guardian angels and to people they have
  lost.
care_tips: >-
  Moisture slowly turns its surface to chalky white gypsum. Take it off before washing your hands or
  exercising.
origins: [Peru]
ethical_notes: ""
ethical_sources: []
treatments: [Waxed or oiled to deepen the blue]
imitations: []
similar_crystals:
  - slug: celestite
    distinction: Celestite grows as clear, glassy crystals and is distinctly heavier.
  - slug: blue-calcite
    distinction: Blue calcite lets light into its edges, while angelite is as opaque as paint.
  - slug: blue-lace-agate
    distinction: Blue lace agate is banded and too hard for a steel pin to mark.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#9DB8DA", "#DCE6F2"]
