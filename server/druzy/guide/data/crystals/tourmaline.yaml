name: Tourmaline
aliases: [Elbaite, Rainbow tourmaline, Bicolour tourmaline]
summary: Many-coloured borosilicate group
description: >-
  Grooved prisms with a bulging triangular section, in more colours than almost any other gem. A
  warmed crystal takes on an electric charge, and Dutch traders used it to draw ash from their
  pipes.
colours: [multicolour, green, pink, black]
chakra_tags: [heart, root]
intention_tags: [creativity, protection, love]
zodiac_signs: [libra, scorpio]
hardness_min: 7
hardness_max: 7.5
composition: (Na,Ca)(Li,Mg,Fe,Al)₃Al₆(BO₃)₃Si₆O₁₈(OH,F)₄
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 2.9
specific_gravity_max: 3.2
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A much-repeated tale says that it passed through a rainbow on its way up from the Earth and kept
  every colour.
care_tips: >-
  Under warm display lights it pulls in dust by static, so expect to rinse it more often than its
  neighbours.
origins: [Brazil, Afghanistan, Mozambique, Nigeria, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Heated to lighten dark stones, Irradiated to deepen pink]
imitations: [Dyed crackle quartz beads in mixed colours]
similar_crystals:
  - slug: beryl
    distinction: Beryl is six-sided, with smoother faces, and feels a little lighter.
  - slug: apatite
    distinction: Apatite comes in similar colours but a steel blade scratches it.
artwork:
  shape: column
  pattern: striped
  colours: ["#2F9E6A", "#E0588C"]
