name: Blue calcite
aliases: [Sky blue calcite]
summary: Pale blue calcite
description: >-
  It comes in chunks like frosted blue ice, broken from coarse marble, and hardly ever as separate
  crystals. The soapy gloss on most shop pieces comes from a quick dip in acid.
colours: [blue, white]
chakra_tags: [throat, third_eye]
intention_tags: [calm, sleep, communication]
zodiac_signs: [cancer, pisces]
hardness_min: 3
hardness_max: 3
composition: CaCO₃
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.71
specific_gravity_max: 2.71
crystal_system: trigonal
magnetism: none
variety_of: Calcite
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Counted among the gentlest stones in crystal lore, it is a customary choice for winding down at
  night.
care_tips: >-
  Keys and coins will scuff it within a day, so it is happier on a bedside table than in a pocket.
origins: [Madagascar, Mexico, United States, South Africa]
ethical_notes: ""
ethical_sources: []
treatments: [Acid-washed for a smooth shine, Waxed or occasionally dyed]
imitations: []
similar_crystals:
  - slug: celestite
    distinction: Celestite has sparkling crystal faces and is almost half as heavy again.
  - slug: angelite
    distinction: Angelite is fully opaque and more lilac, often with rusty specks.
  - slug: aquamarine
    distinction: Rough aquamarine scratches glass, which calcite cannot do.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#A6CDE8", "#E6F2F8"]
