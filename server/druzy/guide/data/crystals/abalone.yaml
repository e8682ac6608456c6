name: Abalone
aliases: [Abalone shell, Paua, Paua shell, Ormer]
summary: Iridescent sea-snail shell
description: >-
  A sea snail lines its shell with microscopic tiles of aragonite, stacked so evenly that they split
  light into peacock blues and greens. The row of holes along the rim is where it breathed out.
colours: [multicolour, blue, green, purple]
chakra_tags: [heart, throat]
intention_tags: [calm, intuition]
zodiac_signs: [cancer, pisces]
hardness_min: 3
hardness_max: 4
composition: Aragonite (CaCO₃) bound with protein
streak: white
lustres: [pearly]
transparencies: [opaque]
specific_gravity_min: 2.6
specific_gravity_max: 2.85
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Māori carvers set pāua as the watchful eyes of their figures, and modern lore credits it with the
  calm of the sea.
care_tips: >-
  Line the shell with sand before burning anything in it, and keep perfume off it. Sand or drill it
  only wet, as the dust harms lungs.
origins: [New Zealand, Mexico, Australia, United States, South Africa]
ethical_notes: ""
ethical_sources: []
treatments: ["Dyed a brighter blue, pink or purple", Thin veneer sealed under resin]
imitations: ["Printed plastic film, whose pattern repeats"]
similar_crystals:
  - slug: mother-of-pearl
    distinction: Mother of pearl is white or cream with a soft sheen and no dark wavy lines.
artwork:
  shape: slice
  pattern: veined
  colours: ["#1F9E9A", "#5B3F9E"]
