name: Ametrine
aliases: [Bolivianite, Trystine]
summary: Purple and yellow quartz
description: >-
  Amethyst and citrine share one crystal, in wedges that took up iron differently as it grew. Nearly
  all natural ametrine comes from a single mine, Anahí, in the lowlands of eastern Bolivia.
colours: [purple, yellow]
chakra_tags: [solar_plexus, crown]
intention_tags: [clarity, creativity, confidence]
zodiac_signs: [libra, gemini]
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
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
  Bolivian legend makes it Princess Anahí's parting gift, its two colours standing for her divided
  heart.
care_tips: >-
  The violet half fades sooner than the gold, so store it out of the sun to keep the contrast.
origins: [Bolivia, Brazil]
ethical_notes: ""
ethical_sources: []
treatments: [Amethyst partly heated to make two colours]
imitations:
  - Synthetic quartz, often with unusually vivid halves
  - Two-colour glass, which may show bubbles
similar_crystals:
  - slug: rainbow-fluorite
    distinction: Fluorite has many narrow stripes and is soft enough to scratch with steel.
  - slug: amethyst
    distinction: Iron-stained amethyst has rusty patches in cracks, not clear golden zones.
artwork:
  shape: point
  pattern: plain
  colours: ["#9B62C9", "#F0BE4A"]
