name: Iceland spar
aliases: [Optical calcite, Clear calcite, Viking sunstone]
summary: Transparent calcite
description: >-
  Lay a block on a page and every word appears twice, because it splits light into two rays.
  Puzzling over crystals from eastern Iceland led scientists to the discovery of polarisation.
colours: [colourless, yellow, pink]
chakra_tags: [crown, third_eye]
intention_tags: [clarity, intuition]
zodiac_signs: [gemini, cancer]
hardness_min: 3
hardness_max: 3
composition: CaCO₃
streak: white
lustres: [vitreous]
transparencies: [transparent]
specific_gravity_min: 2.71
specific_gravity_max: 2.71
crystal_system: trigonal
magnetism: none
variety_of: Calcite
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It may be the sunstone of the sagas, with which Norse sailors are said to have found the sun
  through cloud.
care_tips: >-
  Blow grit off before wiping, or the faces will haze. If dropped it breaks into smaller copies of
  itself.
origins: [Mexico, Iceland, Brazil, China]
ethical_notes: ""
ethical_sources: []
treatments: [Faces are often polished]
imitations: []
similar_crystals:
  - slug: selenite
    distinction: Selenite yields to a fingernail and does not visibly double print.
  - slug: halite
    distinction: Halite breaks at right angles and shows a single image.
artwork:
  shape: cubes
  pattern: plain
  colours: ["#F4F7F6", "#D5DFEA"]
