name: Pearl
aliases: [Cultured pearl, Akoya pearl, South Sea pearl, Saltwater pearl]
summary: Gem grown by a mollusc
description: >-
  An oyster builds it from thousands of layers of nacre, and the trigger is hardly ever a grain of
  sand. Nearly all pearls sold today are farmed, the saltwater ones around a shell bead.
colours: [white, pink, gold, silver]
chakra_tags: [crown, heart]
intention_tags: [calm, love, clarity]
zodiac_signs: [cancer, gemini]
hardness_min: 2.5
hardness_max: 4.5
composition: Aragonite (CaCO₃) with conchiolin
streak: white
lustres: [pearly]
transparencies: [opaque, translucent]
specific_gravity_min: 2.6
specific_gravity_max: 2.85
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Old tales made pearls from dewdrops or the tears of gods, and brides wear them as a sign of
  purity.
care_tips: >-
  Put them on last, after scent and hairspray, and wipe them when they come off. Store a strand flat
  to spare the silk.
origins: [Japan, Australia, China, Indonesia, Philippines]
ethical_notes: ""
ethical_sources: []
treatments: [Bleached and tinted pink, Dyed or irradiated for dark colours]
imitations:
  - Coated glass, plastic or shell beads, which slide smoothly where real pearls feel gritty together
similar_crystals:
  - slug: freshwater-pearl
    distinction: >-
      Freshwater pearls tend to be less round, with a softer, satiny shine.
  - slug: mother-of-pearl
    distinction: >-
      A bead cut from shell shines on two sides only and shows stripes between.
artwork:
  shape: botryoidal
  pattern: plain
  colours: ["#FAF5EC", "#DFD0CC"]
