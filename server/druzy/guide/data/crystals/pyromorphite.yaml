name: Pyromorphite
aliases: [Green lead ore]
summary: Green lead phosphate
description: >-
  Little six-sided barrels, often hollow at the ends, cover weathered lead ore like vivid moss. Its
  name means fire form, since a melted bead grows facets as it cools.
colours: [green, yellow, brown, orange]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 3.5
hardness_max: 4
composition: Pb₅(PO₄)₃Cl
streak: white
lustres: [resinous, adamantine]
transparencies: [translucent, opaque]
specific_gravity_min: 6.7
specific_gravity_max: 7.1
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  Three-quarters of its weight is lead. Never lick or grind it, wash after handling and keep it
  beyond children's reach.
properties: >-
  Some collectors buy nothing else, chasing each mine's particular shade of green; it is not a stone
  to carry.
care_tips: >-
  The barrels detach easily, so display it under a cover where fallen crumbs stay contained.
origins: [China, United States, France, Germany, United Kingdom]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: mimetite
    distinction: >-
      Mimetite favours yellow and orange rounded crusts, but the two overlap and both contain lead.
  - slug: apatite
    distinction: >-
      Green apatite has the same shape at less than half the weight.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#86BD2B", "#4A7A1C"]
