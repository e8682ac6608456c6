name: Celestite
aliases: [Celestine, Celestite geode, Blue celestite]
summary: Strontium sulfate
description: >-
  Named for its heavenly tint, it fills Madagascan geodes with glassy, ice-blue crystals. Oddly for
  so cool a stone, its strontium is what makes fireworks burn crimson.
colours: [blue, colourless, white, grey]
chakra_tags: [throat, third_eye, crown]
intention_tags: [calm, sleep, intuition]
zodiac_signs: [gemini, libra]
hardness_min: 3
hardness_max: 3.5
composition: SrSO₄
streak: white
lustres: [vitreous, pearly]
transparencies: [transparent, translucent]
specific_gravity_min: 3.95
specific_gravity_max: 3.98
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: avoid
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Associated with angels and peaceful dreams, it is traditionally given a place in the bedroom.
care_tips: >-
  Sunshine bleaches the blue, and water loosens the sandy shell of a geode. Choose a shady shelf and
  a dry brush.
origins: [Madagascar, United States, Mexico, Italy, Poland]
ethical_notes: ""
ethical_sources: []
treatments: [Geode shells sealed with glue or plaster]
imitations: []
similar_crystals:
  - slug: blue-calcite
    distinction: Blue calcite comes in waxy lumps and feels much lighter.
  - slug: barite
    distinction: Blue barite usually forms flatter blades and is heavier still.
  - slug: aquamarine
    distinction: Aquamarine grows as six-sided columns that steel cannot scratch.
artwork:
  shape: geode
  pattern: plain
  colours: ["#A9CFEE", "#E4F0FA"]
