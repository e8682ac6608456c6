name: Hag stone
aliases: [Adder stone, Holey stone, Witch stone, Odin stone]
summary: Pebble with a natural hole
description: >-
  Any pebble counts, so long as nature made the hole. Some were bored by clams called piddocks, and
  others are flints from which a fossil sponge or burrow has worn away.
colours: [grey, brown, white, black]
chakra_tags: [third_eye]
intention_tags: [protection, sleep, intuition]
zodiac_signs: []
hardness_min: 3
hardness_max: 7
composition: Usually flint, limestone or sandstone
streak: white
lustres: [dull, waxy]
transparencies: [opaque]
specific_gravity_min: 2.2
specific_gravity_max: 2.75
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: unknown
toxicity_note: ""
properties: >-
  British folk hung them on boats, beds and stable doors against witches, and said you could see
  fairies through the hole.
care_tips: >-
  Soak a beach find in fresh water to draw out the salt. Hang it on stout cord, since the rim saws
  through thread.
origins: [United Kingdom, Germany, Denmark, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Drilled pebbles, with a straight, perfectly round bore"]
similar_crystals:
  - slug: flint
    distinction: Many are flint, but only a piece with a hole right through earns the name.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#A39E94", "#5A564F"]
