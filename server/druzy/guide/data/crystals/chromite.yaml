name: Chromite
aliases: [Chrome iron ore]
summary: Iron chromium oxide
description: >-
  The only ore of chromium, and so the source of the shine in stainless steel. Its black grains
  settled out of cooling magma in layers that run for many kilometres across South Africa's
  Bushveld.
colours: [black, brown]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5.5
hardness_max: 5.5
composition: FeCr₂O₄
streak: brown
lustres: [metallic, greasy, dull]
transparencies: [opaque]
specific_gravity_min: 4.5
specific_gravity_max: 4.8
crystal_system: cubic
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Its chromium is tightly bound, but the dust should not be inhaled and a serpentine matrix may hold
  asbestos.
properties: >-
  Collectors enjoy leopard ore, in which round black nodules of it spot pale green serpentine.
care_tips: >-
  Granular pieces shed black sand, so stand them in a tray and rinse without scrubbing.
origins: [South Africa, Kazakhstan, Türkiye, India, Zimbabwe]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: magnetite
    distinction: >-
      Magnetite grabs a magnet and streaks black; chromite barely stirs and streaks brown.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#232322", "#6C7561"]
