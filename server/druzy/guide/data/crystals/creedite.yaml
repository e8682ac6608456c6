name: Creedite
aliases: [Beljankite]
summary: Calcium aluminium fluoride sulfate
description: >-
  It bristles outwards in spiky balls like a sea urchin. The familiar Mexican clusters owe their
  orange to iron oxide, while rarer crystals are violet or clear.
colours: [orange, purple, colourless, white]
chakra_tags: [sacral, crown]
intention_tags: [creativity, clarity]
zodiac_signs: [virgo]
hardness_min: 3.5
hardness_max: 4
composition: Ca₃Al₂(SO₄)(OH)₂F₈·2H₂O
streak: white
lustres: [vitreous, greasy]
transparencies: [transparent, translucent]
specific_gravity_min: 2.7
specific_gravity_max: 2.73
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It is rich in fluoride. Keep it away from acids and wash your hands after picking up broken bits.
properties: >-
  Meditators like its starburst shape, which is said to send attention outwards in every direction.
care_tips: >-
  Cup it from below, because the spines are both sharp and loosely attached. Never wrap it in cotton
  wool.
origins: [Mexico, United States, Kazakhstan, Bolivia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: aragonite
    distinction: >-
      Aragonite stars have blunt six-sided ends; creedite's spines finish in slanted chisel tips.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#E8843A", "#FBDDB5"]
