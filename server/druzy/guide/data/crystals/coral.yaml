name: Coral
aliases: [Red coral, Precious coral, Angel skin coral, Moonga]
summary: Skeleton of a sea animal colony
description: >-
  Colonies of tiny polyps build these red and pink branches in dim water, well below the tropical
  reefs. A stem as thick as a pencil can stand for decades of growth.
colours: [red, pink, orange, white]
chakra_tags: [root]
intention_tags: [protection, energy]
zodiac_signs: [aries, scorpio]
hardness_min: 3
hardness_max: 4
composition: CaCO₃ with organic matter
streak: white
lustres: [waxy, vitreous, dull]
transparencies: [opaque, translucent]
specific_gravity_min: 2.6
specific_gravity_max: 2.7
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Greek myth has it as seaweed turned to stone by Medusa's head, and Roman parents hung it on
  children as a charm.
care_tips: >-
  Put it on after perfume and take it off before swimming. A barely damp cloth is all the cleaning
  it can stand.
origins: [Italy, Japan, Taiwan, Tunisia]
ethical_notes: >-
  The wildlife trade monitor TRAFFIC reported in 2009 that commercial harvesting of red and pink
  corals had removed large, mature colonies, which may be hundreds of years old.
ethical_sources:
  - title: TRAFFIC on the trade in red and pink corals (2009)
    url: https://www.traffic.org/es/news/pink-or-red-experts-debate-corals-future/
treatments: [Dyed, Waxed or filled with resin]
imitations:
  - Dyed bamboo coral, which may stain an acetone swab
  - Glass or plastic, with no grain
similar_crystals:
  - slug: red-jasper
    distinction: Red jasper resists a steel point and has none of coral's fine lengthwise lines.
  - slug: carnelian
    distinction: Carnelian glows when backlit and is hard enough to scratch glass.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#E2432F", "#F58B73"]
