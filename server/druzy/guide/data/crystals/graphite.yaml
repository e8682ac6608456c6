name: Graphite
aliases: [Plumbago, Black lead]
summary: Soft, layered carbon
description: >-
  It is the same element as diamond, stacked in sheets so slippery that they rub off on paper. A
  very pure deposit found at Borrowdale in the 1500s gave the world the pencil.
colours: [grey, black, silver]
chakra_tags: []
intention_tags: [creativity, communication]
zodiac_signs: []
hardness_min: 1
hardness_max: 2
composition: C
streak: black
lustres: [metallic, greasy, dull]
transparencies: [opaque]
specific_gravity_min: 2.09
specific_gravity_max: 2.23
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Writers and artists sometimes keep a lump as a mascot for first drafts, which can always be rubbed
  out.
care_tips: >-
  It marks whatever it touches, including neighbouring stones. Give it a box of its own and pick it
  up with a tissue.
origins: [Sri Lanka, China, Madagascar, Mozambique, Canada]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: molybdenite
    distinction: Molybdenite is bluer, brighter and twice as heavy.
  - slug: shungite
    distinction: Shungite is harder and lacks the slippery feel.
artwork:
  shape: slice
  pattern: striped
  colours: ["#3B3D42", "#858991"]
