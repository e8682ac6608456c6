name: Imperial topaz
aliases: [Precious topaz, Golden topaz]
summary: Golden-orange to pink topaz
description: >-
  The most valued topaz glows like sherry, with a blush of pink or red at the ends. Almost all of it
  comes from the hills around the old gold town of Ouro Preto in Brazil.
colours: [orange, gold, pink, yellow]
chakra_tags: [solar_plexus, sacral]
intention_tags: [confidence, abundance, creativity]
zodiac_signs: [sagittarius, scorpio, leo]
hardness_min: 8
hardness_max: 8
composition: Al₂SiO₄(F,OH)₂
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.49
specific_gravity_max: 3.57
crystal_system: orthorhombic
magnetism: none
variety_of: Topaz
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The story goes that the pinkest stones were reserved for the tsar's family, and it still signifies
  generosity and rank.
care_tips: >-
  One hard rap can cleave it straight across, so choose a protective setting and clean it without
  steam or ultrasound.
origins: [Brazil, Russia, Pakistan, Zambia]
ethical_notes: ""
ethical_sources: []
treatments: [Heated to turn it pink]
imitations: ["Coated colourless topaz, whose colour scratches off", Citrine sold as Madeira topaz]
similar_crystals:
  - slug: citrine
    distinction: Citrine is about a quarter lighter and has no flat cleavage.
  - slug: heliodor
    distinction: Heliodor is a greener yellow and six-sided, not lozenge-shaped in section.
artwork:
  shape: column
  pattern: striped
  colours: ["#EE9A3A", "#F2836B"]
