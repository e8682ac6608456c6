name: Aquamarine
aliases: [Blue beryl, Santa Maria aquamarine]
summary: Sea-blue beryl
description: >-
  Iron gives emerald's sister the tint of sea water, which is what its name means. It grows in
  pegmatites as clean six-sided columns; one found in Brazil in 1910 weighed about 110 kg.
colours: [blue, green]
chakra_tags: [throat, heart]
intention_tags: [calm, communication, confidence]
zodiac_signs: [pisces, aries, gemini]
hardness_min: 7.5
hardness_max: 8
composition: Be₃Al₂Si₆O₁₈
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.67
specific_gravity_max: 2.78
crystal_system: hexagonal
magnetism: none
variety_of: Beryl
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  March's birthstone is mermaids' treasure in sailors' lore, carried for courage and a smooth
  crossing.
care_tips: >-
  Pale stones show grease quickly, so brush behind the setting with warm suds. Irradiated deep-blue
  beryl fades in daylight.
origins: [Brazil, Pakistan, Madagascar, Nigeria, Mozambique]
ethical_notes: ""
ethical_sources: []
treatments: [Usually heated to remove green, Cloudy beads sometimes dyed]
imitations: ["Pale blue glass, with bubbles or worn facets", Synthetic blue spinel]
similar_crystals:
  - slug: blue-topaz
    distinction: Blue topaz is usually a stronger blue and about 30% heavier for its size.
  - slug: blue-calcite
    distinction: Blue calcite feels waxy and scratches under a steel pin.
  - slug: celestite
    distinction: Celestite is much softer and heavier, and grows in geodes.
artwork:
  shape: column
  pattern: plain
  colours: ["#8FD8E3", "#4BA7C6"]
