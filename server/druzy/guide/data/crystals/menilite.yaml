name: Menilite
aliases: [Menalite, Liver opal, Goddess stone]
summary: Knobbly nodules of common opal
description: >-
  Under a chalky white coat is grey-brown opal that grew in soft lake mud, swelling into shapes like
  small modern sculptures. It is named after Ménilmontant in Paris.
colours: [white, grey, brown]
chakra_tags: [sacral, root]
intention_tags: [grounding, change]
zodiac_signs: [cancer]
hardness_min: 5.5
hardness_max: 6
composition: SiO₂·nH₂O
streak: white
lustres: [dull, waxy]
transparencies: [opaque]
specific_gravity_min: 1.9
specific_gravity_max: 2.2
crystal_system: amorphous
magnetism: none
variety_of: Opal
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Because the nodules recall prehistoric figurines, present-day lore ties them to motherhood and the
  stages of life.
care_tips: >-
  The white rind picks up grease and wears off with scrubbing. Clean hands are all the care it
  needs.
origins: [Spain, France]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: flint
    distinction: >-
      Flint has a similar white rind but is heavier and harder.
artwork:
  shape: botryoidal
  pattern: cloudy
  colours: ["#EEE9DF", "#A39A8C"]
