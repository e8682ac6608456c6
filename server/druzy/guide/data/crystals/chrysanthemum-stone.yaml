name: Chrysanthemum stone
aliases: [Chrysanthemum rock]
summary: Dark limestone with crystal flowers
description: >-
  White blooms of celestite or calcite grew in black seabed mud more than 250 million years ago.
  Carvers at Liuyang in China chip away the rock to follow each flower in three dimensions.
colours: [black, white, grey]
chakra_tags: [root, crown]
intention_tags: [abundance, change, joy]
zodiac_signs: [taurus, aquarius]
hardness_min: 3
hardness_max: 4
composition: Celestite (SrSO₄) or calcite (CaCO₃) in dark limestone
streak: white
lustres: [dull, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.6
specific_gravity_max: 3
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  In China and Japan it is displayed for long life and good fortune, and it is a modern mascot for
  late bloomers.
care_tips: >-
  The black ground is often waxed or stained, and detergent can leave it patchy. Dry dusting is
  safest.
origins: [China, Japan, Canada]
ethical_notes: ""
ethical_sources: []
treatments: [Background darkened with dye or lacquer, Petals touched up with paint]
imitations: ["Flowers painted on plain rock, which do not continue round an edge"]
similar_crystals:
  - slug: snowflake-obsidian
    distinction: >-
      Snowflake obsidian is hard and glassy, with small grey blotches instead of long petals.
  - slug: pinolite
    distinction: Pinolite is crowded with white crystals shaped like pine nuts.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#242426", "#F0EEE6"]
