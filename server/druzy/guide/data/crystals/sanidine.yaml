name: Sanidine
aliases: [Glassy feldspar]
summary: Volcanic potassium feldspar
description: >-
  The feldspar of quickly cooled lava, seen as glassy tablets in trachyte and rhyolite. It holds the
  argon made by its own potassium so well that geologists use it to date eruptions.
colours: [colourless, white, grey, brown]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 6
hardness_max: 6
composition: (K,Na)AlSi₃O₈
streak: white
lustres: [vitreous, pearly]
transparencies: [transparent, translucent]
specific_gravity_min: 2.52
specific_gravity_max: 2.62
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Folklore has passed it by, but gem collectors seek out the clear, smoky pieces from Germany's
  Eifel volcanoes.
care_tips: >-
  Many crystals are already crazed from their fast cooling, so avoid sudden changes of temperature
  when washing.
origins: [Germany, Italy, United States, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: orthoclase
    distinction: Orthoclase is usually cloudy pink or cream and sits in granite, not lava.
  - slug: smoky-quartz
    distinction: Smoky quartz breaks in curves, while sanidine splits along flat planes.
artwork:
  shape: blade
  pattern: plain
  colours: ["#E4DED2", "#B3A48F"]
