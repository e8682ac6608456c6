name: Piemontite
aliases: [Piedmontite, Red epidote, Manganese epidote]
summary: Wine-red relative of epidote
description: >-
  Manganese turns epidote's pistachio green to the red of a Piedmont wine. Under a polarising
  microscope, a sliver changes from yellow to violet to carmine as it rotates.
colours: [red, purple, brown, black]
chakra_tags: [heart]
intention_tags: [confidence]
zodiac_signs: []
hardness_min: 6
hardness_max: 6.5
composition: Ca₂(Al,Mn,Fe)₃(SiO₄)(Si₂O₇)O(OH)
streak: red
lustres: [vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 3.45
specific_gravity_max: 3.54
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  What little lore it has is recent, and speaks of the courage to say what you feel.
care_tips: >-
  The slim crystals are brittle where they stand clear of the quartz, so rinse instead of brushing.
origins: [Italy, Japan, New Zealand, South Africa]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: thulite
    distinction: >-
      Thulite is a lighter rose pink and leaves a white streak, not a red one.
artwork:
  shape: column
  pattern: striped
  colours: ["#7E1F35", "#B9506A"]
