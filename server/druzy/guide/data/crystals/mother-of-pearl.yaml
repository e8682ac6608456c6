name: Mother of pearl
aliases: [Nacre, Pearl shell]
summary: Iridescent shell lining
description: >-
  Oysters and mussels line their shells with microscopic tiles of aragonite, laid like brickwork.
  The layers split light into soft colours and make the shell remarkably hard to crack.
colours: [white, silver, gold, multicolour]
chakra_tags: [throat, solar_plexus]
intention_tags: [calm, protection, intuition]
zodiac_signs: [cancer]
hardness_min: 2.5
hardness_max: 4.5
composition: Aragonite (CaCO₃) with protein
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
  As the lining of a creature's home, it has come to signify shelter and a mother's care.
care_tips: >-
  Perfume, silver dip and dishwashers ruin the sheen, so use a damp cloth. Sanding it dry makes dust
  that harms the lungs.
origins: [Australia, Indonesia, Philippines, China, French Polynesia]
ethical_notes: ""
ethical_sources: []
treatments: [Bleached or dyed, Thin veneers backed with resin]
imitations: ["Swirled plastic, which feels warm and light"]
similar_crystals:
  - slug: abalone
    distinction: >-
      Abalone is the same material in deep blues and greens, with dark wavy lines.
  - slug: satin-spar
    distinction: >-
      Satin spar has a plain white sheen with no rainbow tints.
artwork:
  shape: slice
  pattern: cloudy
  colours: ["#F7F3EC", "#D5D3EA"]
