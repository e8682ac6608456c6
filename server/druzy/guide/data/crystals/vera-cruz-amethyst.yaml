name: Vera Cruz amethyst
aliases: [Veracruz amethyst, Las Vigas amethyst]
summary: Pale, slender Mexican amethyst
description: >-
  Water-clear lavender prisms from volcanic rock in the mountains of Veracruz. Unlike the stubby
  points in geodes they grow long and separate, with the colour gathered towards the tip.
colours: [purple, colourless]
chakra_tags: [crown, third_eye]
intention_tags: [calm, intuition, clarity]
zodiac_signs: [pisces, aquarius]
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous]
transparencies: [transparent]
specific_gravity_min: 2.65
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Devotees regard it as the amethyst best suited to meditation, on account of its lightness and
  clarity.
care_tips: >-
  There is little colour to spare, so keep it out of direct sun, and lift clusters by the rock
  beneath.
origins: [Mexico]
ethical_notes: ""
ethical_sources: []
treatments: [Loose crystals sometimes glued onto matrix]
imitations: []
similar_crystals:
  - slug: brandberg-amethyst
    distinction: Brandberg crystals have stronger purple and smoky phantoms, often with red flecks.
  - slug: amethyst
    distinction: Geode amethyst is darker and tightly packed, showing only its tips.
artwork:
  shape: point
  pattern: plain
  colours: ["#C3A2E2", "#F2ECFA"]
