name: Goshenite
aliases: [White beryl, Colourless beryl]
summary: Colourless beryl
description: >-
  Take away the traces that make emerald green and aquamarine blue, and this is what remains. It is
  named after Goshen in Massachusetts and often grows as flat six-sided tablets on mica.
colours: [colourless, white]
chakra_tags: [crown]
intention_tags: [clarity, communication]
zodiac_signs: [gemini, libra]
hardness_min: 7.5
hardness_max: 8
composition: Be₃Al₂Si₆O₁₈
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.65
specific_gravity_max: 2.8
crystal_system: hexagonal
magnetism: none
variety_of: Beryl
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Having no colour to hide behind, it is regarded in crystal lore as a stone of truthfulness.
care_tips: >-
  Every smudge shows on it, so buff it with a lint-free cloth. Go lightly around any mica at the
  base.
origins: [Brazil, China, Pakistan, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Irradiated to turn it yellow or blue]
imitations: []
similar_crystals:
  - slug: clear-quartz
    distinction: Quartz ends in a point and is lined crosswise; goshenite usually ends flat.
  - slug: topaz
    distinction: White topaz feels about a third heavier at the same size.
artwork:
  shape: column
  pattern: plain
  colours: ["#F3F7F7", "#C8DADD"]
