name: Tahitian pearl
aliases: [Black pearl, Black South Sea pearl]
summary: Naturally dark cultured pearl
description: >-
  The black-lipped oyster coats a shell bead with charcoal nacre that gleams green, aubergine and
  peacock. Most are farmed in the lagoons of the Tuamotu and Gambier islands, not Tahiti itself.
colours: [black, grey, green, purple]
chakra_tags: [root, heart]
intention_tags: [protection, abundance, love]
zodiac_signs: [cancer, gemini]
hardness_min: 2.5
hardness_max: 4.5
composition: Aragonite (CaCO₃) with conchiolin
streak: white
lustres: [pearly]
transparencies: [opaque]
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
  Polynesian legend tells how the god Oro came down on a rainbow and gave the pearl oyster to
  humankind.
care_tips: >-
  The dark nacre may be only a millimetre or so thick, so keep it from scent, chlorine and gritty
  cloths. Do not store it airtight.
origins: [French Polynesia, Cook Islands, Fiji]
ethical_notes: ""
ethical_sources: []
treatments: ["Usually natural in colour, though chocolate shades are often bleached"]
imitations:
  - Dyed freshwater pearls, with an oily, uniform colour
  - Coated shell beads, which slide smoothly when rubbed together
similar_crystals:
  - slug: freshwater-pearl
    distinction: Black freshwater pearls are treated, and dye often shows at the drill hole.
  - slug: hematite
    distinction: Hematite beads are much heavier and mirror grey, with no coloured overtone.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#39434A", "#6FA595"]
