name: Gyrolite
aliases: []
summary: Hydrated calcium silicate
description: >-
  Paper-thin plates pack together into pearly balls, white or pale green, inside bubbles in basalt.
  It was first described on the Isle of Skye, but nearly all on sale comes from quarries in western
  India.
colours: [white, green, brown, colourless]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2.5
hardness_max: 4
composition: NaCa₁₆(Si₂₃Al)O₆₀(OH)₈·14H₂O
streak: white
lustres: [pearly, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.39
specific_gravity_max: 2.51
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Collectors like it best in company, as a neat sphere nestled among apophyllite and furry okenite.
care_tips: >-
  Dirt that gets between the plates is there to stay, so display it under cover and away from heat.
origins: [India, United Kingdom, Faroe Islands]
ethical_notes: ""
ethical_sources: []
treatments: [Vivid colours are dyed]
imitations: []
similar_crystals:
  - slug: okenite
    distinction: Okenite balls are furry with fine needles; gyrolite's are scaly.
  - slug: prehnite
    distinction: Prehnite is glassier and too hard for a knife to scratch.
artwork:
  shape: botryoidal
  pattern: cloudy
  colours: ["#E9EDDD", "#B4C49B"]
