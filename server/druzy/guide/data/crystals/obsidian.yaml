name: Obsidian
aliases: [Black obsidian, Volcanic glass]
summary: Black volcanic glass
description: >-
  When lava is too stiff for crystals to grow, it sets as glass. It breaks in shell-like curves to
  an edge finer than a scalpel's, and was traded for blades across the Stone Age world.
colours: [black, brown, grey]
chakra_tags: [root]
intention_tags: [protection, grounding, clarity]
zodiac_signs: [scorpio, sagittarius]
hardness_min: 5
hardness_max: 5.5
composition: Volcanic glass, about 70–75% SiO₂
streak: white
lustres: [vitreous]
transparencies: [opaque, translucent]
specific_gravity_min: 2.33
specific_gravity_max: 2.6
crystal_system: amorphous
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Aztec priests and the Elizabethan astrologer John Dee gazed into mirrors of it, and it is still
  held to show unwelcome truths.
care_tips: >-
  Handle raw chunks as you would a broken bottle. Rinse grit off polished pieces before wiping, or
  it will scratch them.
origins: [Mexico, United States, Armenia, Iceland, Italy]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Factory glass, especially in clear blue, red or bright green"]
similar_crystals:
  - slug: black-onyx
    distinction: >-
      Onyx is harder and breaks with a waxy surface instead of a glassy one.
  - slug: black-tourmaline
    distinction: >-
      Tourmaline is heavier and shows grooves or small pits, even when tumbled.
  - slug: jet
    distinction: >-
      Jet is about half the weight and feels warm to the touch.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#0E0E11", "#383942"]
