name: Star sapphire
aliases: [Black star sapphire, Asteriated sapphire]
summary: Sapphire with a moving star
description: >-
  A star glides over the dome as the light moves, reflected from microscopic needles within. Most
  are grey-blue or black, and the celebrated Star of India is nearly the size of a golf ball.
colours: [blue, grey, black]
chakra_tags: [third_eye]
intention_tags: [intuition, protection, clarity]
zodiac_signs: [virgo, sagittarius]
hardness_min: 9
hardness_max: 9
composition: Al₂O₃
streak: white
lustres: [vitreous, silky]
transparencies: [translucent, opaque]
specific_gravity_min: 3.95
specific_gravity_max: 4.1
crystal_system: trigonal
magnetism: none
variety_of: Corundum
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its three crossing bars traditionally stand for faith, hope and destiny, and travellers wore it as
  a guiding star.
care_tips: >-
  Ask before having one repolished, since a diffused star is only skin deep. Black stones can part
  in layers if struck.
origins: [Sri Lanka, Thailand, Myanmar, Australia, India]
ethical_notes: ""
ethical_sources: []
treatments: [Star added by surface diffusion, Cracks filled with glass]
imitations: ["Linde synthetic stars, with perfect rays and sometimes an L on the back"]
similar_crystals:
  - slug: diopside
    distinction: Black star diopside has only four rays and is much softer.
  - slug: cats-eye
    distinction: Cat's eye shows a single line of light instead of three that cross.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#4562A8", "#EAF0FC"]
