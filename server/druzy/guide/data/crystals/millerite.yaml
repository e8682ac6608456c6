name: Millerite
aliases: [Hair pyrites, Capillary pyrites]
summary: Brassy nickel sulfide needles
description: >-
  Crack the right geode in Kentucky and you find a tuft of golden hair inside. The same fine, brassy
  needles turn up in ironstone on the old coal tips of South Wales.
colours: [gold, yellow, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 3
hardness_max: 3.5
composition: NiS
streak: black
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 5.3
specific_gravity_max: 5.5
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Nickel sulfide can cause skin allergy, and its dust is carcinogenic if inhaled. Keep it covered
  and wash your hands.
properties: >-
  It is loved for the surprise of metal that looks spun, and has never gathered any folklore.
care_tips: >-
  Even a puff of air can flatten the needles. Fix the matrix in a box and carry it level.
origins: [United States, Canada, United Kingdom, Germany]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: rutile
    distinction: >-
      Golden rutile needles are much harder and let light through; millerite is opaque metal.
artwork:
  shape: cluster
  pattern: striped
  colours: ["#CDB054", "#6F6234"]
