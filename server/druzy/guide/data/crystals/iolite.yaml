name: Iolite
aliases: [Cordierite, Water sapphire, Dichroite]
summary: Violet-blue cordierite
description: >-
  Seen one way it is violet-blue, but a quarter turn drains it to grey or pale straw. Few gems show
  this change so plainly to the naked eye, and its name is from the Greek for violet.
colours: [blue, purple, grey]
chakra_tags: [third_eye]
intention_tags: [intuition, clarity]
zodiac_signs: [sagittarius, libra, taurus]
hardness_min: 7
hardness_max: 7.5
composition: Mg₂Al₄Si₅O₁₈
streak: white
lustres: [vitreous, greasy]
transparencies: [transparent, translucent]
specific_gravity_min: 2.57
specific_gravity_max: 2.66
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Tales of Viking navigators sighting the sun through it have made it a charm for anyone who has
  lost their bearings.
care_tips: >-
  It resists scratches better than blows. Take rings off for sport, and wash them by hand in warm
  water.
origins: [India, Sri Lanka, Madagascar, Tanzania, Brazil]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Violet glass, which keeps its colour when turned"]
similar_crystals:
  - slug: tanzanite
    distinction: Tanzanite is heavier and stays richly coloured from every side.
  - slug: sapphire
    distinction: Sapphire is half as heavy again and never turns straw-coloured as it rotates.
  - slug: amethyst
    distinction: Amethyst is a redder purple that hardly changes with direction.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#4A49A3", "#9A9BC9"]
