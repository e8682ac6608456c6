name: Freshwater pearl
aliases: [Cultured freshwater pearl, River pearl, Biwa pearl, Edison pearl]
summary: Pearl grown in a mussel
description: >-
  Farmers slip slivers of tissue into a pond mussel, which can grow dozens of pearls at a time. Most
  have no bead inside, so they are nacre right through.
colours: [white, pink, purple, orange]
chakra_tags: [crown, heart]
intention_tags: [calm, love]
zodiac_signs: [cancer, gemini]
hardness_min: 2.5
hardness_max: 4.5
composition: CaCO₃ (aragonite) with conchiolin
streak: white
lustres: [pearly]
transparencies: [opaque, translucent]
specific_gravity_min: 2.6
specific_gravity_max: 2.85
crystal_system: orthorhombic
magnetism: none
variety_of: Pearl
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Brides wear them for sincerity, and Suetonius claimed that the hope of pearls lured Julius Caesar
  to Britain.
care_tips: >-
  Make them the last thing on and the first thing off. Wipe each strand before laying it flat, and
  never seal it in plastic.
origins: [China, Japan, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Usually bleached and polished, Black and vivid colours are dyed or irradiated]
imitations: ["Coated glass or shell beads, which slide smoothly when rubbed together"]
similar_crystals:
  - slug: pearl
    distinction: >-
      Saltwater pearls tend to be rounder and more mirror-like, with a bead visible down the drill
      hole.
  - slug: tahitian-pearl
    distinction: >-
      Tahitian pearls are naturally dark; dyed freshwater ones show colour pooled at the hole.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#FAF1E8", "#E8C4CB"]
