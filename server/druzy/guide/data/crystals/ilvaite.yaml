name: Ilvaite
aliases: [Lievrite, Yenite]
summary: Black calcium iron silicate
description: >-
  Its pitch-black, grooved prisms end in neat wedges and form where hot fluids have attacked
  limestone. The name comes from Ilva, the Latin for the island of Elba.
colours: [black, grey]
chakra_tags: [root]
intention_tags: [grounding]
zodiac_signs: []
hardness_min: 5.5
hardness_max: 6
composition: CaFe₃O(Si₂O₇)(OH)
streak: black
lustres: [metallic, vitreous]
transparencies: [opaque]
specific_gravity_min: 3.8
specific_gravity_max: 4.1
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It is occasionally cited as a stone of perseverance, but is mostly bought for its gloss against
  white quartz.
care_tips: >-
  Lingering damp gives it an ochre film, so store it somewhere dry and wipe off fingerprints.
origins: [Italy, Russia, China, Greece]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: black-tourmaline
    distinction: >-
      Tourmaline is lighter and three-sided; ilvaite is diamond-shaped in section with a black
      streak.
artwork:
  shape: column
  pattern: striped
  colours: ["#17171A", "#4A4744"]
