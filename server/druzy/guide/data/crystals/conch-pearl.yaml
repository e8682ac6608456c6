name: Conch pearl
aliases: [Queen conch pearl]
summary: Natural pearl from a sea snail
description: >-
  The Caribbean queen conch very occasionally makes a pearl, smooth as porcelain and without any
  nacre. In the best, a silky flame pattern flickers over the pink as you turn it.
colours: [pink, orange, white, brown]
chakra_tags: [heart]
intention_tags: [love, calm]
zodiac_signs: [cancer, pisces]
hardness_min: 4
hardness_max: 5
composition: CaCO₃ (aragonite) with organic matter
streak: white
lustres: [silky, vitreous]
transparencies: [opaque, translucent]
specific_gravity_min: 2.8
specific_gravity_max: 2.87
crystal_system: orthorhombic
magnetism: none
variety_of: Pearl
is_man_made: false
water_rating: caution
sunlight_rating: avoid
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Edwardian jewellers set them as rosebuds and berries, and they are still given as tokens of a rare
  love.
care_tips: >-
  Save it for the evening, since sunlight and X-rays bleach the pink for good. Wipe it after wearing
  and put it away in a lined box.
origins: [Bahamas, Dominican Republic, Honduras, Colombia]
ethical_notes: >-
  Queen conch is heavily fished for its meat and is listed in CITES Appendix II. The US Fish and
  Wildlife Service has barred conch products from some countries, so check the rules before taking
  one across a border.
ethical_sources:
  - title: US Fish and Wildlife Service, Importing Queen Conch
    url: https://docslib.org/doc/9162713/importing-queen-conch-what-you-need-to-know
treatments: []
imitations: ["Beads cut from conch shell, which show flat layers"]
similar_crystals:
  - slug: coral
    distinction: Coral has fine parallel grain lines rather than a shimmering flame pattern.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#F58C9B", "#FCD3CC"]
