name: Ruby in kyanite
aliases: [Ruby kyanite]
summary: Ruby in blue kyanite
description: >-
  Two aluminium minerals that grew side by side in deeply buried rock: crimson ruby and streaky,
  dark blue kyanite. Wisps of green fuchsite often run between them.
colours: [blue, red, purple]
chakra_tags: [heart, throat, third_eye]
intention_tags: [communication, confidence]
zodiac_signs: [aries, libra]
hardness_min: 4.5
hardness_max: 9
composition: Corundum (Al₂O₃) in kyanite (Al₂SiO₅)
streak: white
lustres: [vitreous, pearly]
transparencies: [opaque]
specific_gravity_min: 3.5
specific_gravity_max: 3.9
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The pairing is read in crystal circles as passion joined to plain speech, for saying what you
  really feel.
care_tips: >-
  Kyanite splinters along its grain when dropped, so stand spheres on a deep ring and pad palm
  stones for travel.
origins: [India]
ethical_notes: ""
ethical_sources: []
treatments: [Cracks sealed with resin]
imitations: []
similar_crystals:
  - slug: ruby-in-fuchsite
    distinction: In ruby in fuchsite the background is soft, glittery green, with blue only as rims.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#35558F", "#A82452"]
