name: Amethyst
aliases: [Purple quartz, Amethyst quartz, Amethyst geode, Amethyst cluster, Siberian amethyst]
summary: Purple quartz
description: >-
  A trace of iron and ages of natural radiation turn quartz violet, most deeply at the tips. It
  ranked with ruby until Brazil's lava fields yielded geodes tall enough to stand in.
colours: [purple]
chakra_tags: [third_eye, crown]
intention_tags: [calm, sleep, intuition, protection]
zodiac_signs: [pisces, aquarius]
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
  The Greeks believed it kept a drinker sober; February's birthstone is now a bedside favourite for
  quiet nights.
care_tips: >-
  Months on a sunny windowsill will drain the purple for good. Rinse clusters in lukewarm water and
  dry them points down.
origins: [Brazil, Uruguay, Zambia, Bolivia, Mexico]
ethical_notes: ""
ethical_sources: []
treatments: [Heated to lighten very dark stones, Geode backs coated with cement and paint]
imitations:
  - Synthetic amethyst, which needs a laboratory to spot
  - Purple glass, often with bubbles
  - Dyed quartz, with colour in the cracks
similar_crystals:
  - slug: fluorite
    distinction: >-
      Purple fluorite forms cubes and a steel pin scratches it; amethyst has six-sided points.
  - slug: lepidolite
    distinction: Lepidolite is soft and glitters with tiny flakes of mica.
  - slug: iolite
    distinction: Iolite turns from violet-blue to greyish yellow as you rotate it.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#9A62CF", "#4E2585"]
