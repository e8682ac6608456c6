name: Taaffeite
aliases: [Magnesiotaaffeite]
summary: Very rare beryllium oxide gem
description: >-
  In 1945 the Dublin gemmologist Richard Taaffe noticed that a mauve "spinel" split light in two,
  which spinel cannot do. He had found a new mineral in a stone that was already cut.
colours: [purple, pink, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 8
hardness_max: 8.5
composition: Mg₃BeAl₈O₁₆
streak: white
lustres: [vitreous]
transparencies: [transparent]
specific_gravity_min: 3.6
specific_gravity_max: 3.62
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Rarity is its whole mystique, and dealers still check parcels of spinel in the hope of a stray
  one.
care_tips: >-
  It is hard enough to wear, but its value depends on proof, so insist on a certificate from a gem
  laboratory.
origins: [Sri Lanka, Tanzania, Myanmar, China]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: [Mauve spinel or glass sold without a report]
similar_crystals:
  - slug: spinel
    distinction: Spinel is singly refractive, which takes a gemmologist's instruments to confirm.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#B592BE", "#E2CCE4"]
