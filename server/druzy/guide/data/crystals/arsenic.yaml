name: Arsenic
aliases: [Native arsenic, Scherbenkobalt]
summary: Native element
description: >-
  The notorious element occurs pure in silver and cobalt veins, as heavy, knobbly masses layered
  like an onion. A fresh break is tin-white, but it soon tarnishes to charcoal grey.
colours: [grey, black, silver]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 3.5
hardness_max: 3.5
composition: As
streak: grey
lustres: [metallic, dull]
transparencies: [opaque]
specific_gravity_min: 5.6
specific_gravity_max: 5.8
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: toxic
toxicity_note: >-
  Highly poisonous, and any white bloom on it is soluble arsenic oxide. Wear gloves, never heat it,
  and keep it locked away from children and pets.
properties: >-
  It has no place in crystal lore, but collectors of native elements prize shell-like masses from
  Saxony.
care_tips: >-
  Leave it in an airtight, labelled box with a desiccant, and never brush or blow powder from its
  surface.
origins: [Germany, Czechia, Japan, Romania, Malaysia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: hematite
    distinction: >-
      Kidney-ore hematite shows red on worn edges; never streak-test something that may be arsenic.
artwork:
  shape: botryoidal
  pattern: plain
  colours: ["#5B5C60", "#2A2A2D"]
