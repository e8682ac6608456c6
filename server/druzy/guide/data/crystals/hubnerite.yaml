name: Hubnerite
aliases: [Huebnerite]
summary: Manganese tungstate
description: >-
  Its grooved blades look black until a torch behind them shows a smouldering red. It is the
  manganese end of the wolframite series, and Peru's crystals stand among needles of clear quartz.
colours: [brown, red, black]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 4
hardness_max: 4.5
composition: MnWO₄
streak: brown
lustres: [metallic, resinous, adamantine]
transparencies: [translucent, opaque]
specific_gravity_min: 7.12
specific_gravity_max: 7.18
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  The dust contains manganese and tungsten. Do not grind it, and wash your hands after handling.
properties: >-
  What collectors want is the red inner fire, so dealers nearly always show it lit from behind.
care_tips: >-
  The heavy blades split lengthwise with very little force. Pack it so that nothing can rattle
  against them.
origins: [Peru, United States, China]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: wolframite
    distinction: Iron-rich wolframite stays opaque black even against a strong light.
  - slug: rutile
    distinction: Rutile is harder, much lighter and often bent into elbow-shaped twins.
artwork:
  shape: blade
  pattern: striped
  colours: ["#3A1A17", "#A3301F"]
