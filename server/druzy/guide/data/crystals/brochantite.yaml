name: Brochantite
aliases: []
summary: Copper sulfate hydroxide
description: >-
  The green skin of the Statue of Liberty is largely this mineral. In desert copper mines it grows
  more luxuriantly, as emerald needles and velvety crusts.
colours: [green, black]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 3.5
hardness_max: 4
composition: Cu₄(SO₄)(OH)₆
streak: green
lustres: [vitreous, pearly]
transparencies: [transparent, translucent]
specific_gravity_min: 3.97
specific_gravity_max: 3.97
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  More than half copper by weight. Keep broken needles away from your mouth and eyes, and wash after
  handling.
properties: >-
  Collectors favour the long, glassy sprays from Mexico's Milpillas mine.
care_tips: >-
  Dust cannot be got out of the needles once it settles, so case the specimen from the first day.
origins: [Mexico, Chile, United States, Namibia, Morocco]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: malachite
    distinction: A crumb of malachite fizzes in acid, while brochantite dissolves quietly.
  - slug: atacamite
    distinction: >-
      Atacamite tends to be darker and more bladed, though telling them apart may take analysis.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#1B9A62", "#0A4A30"]
