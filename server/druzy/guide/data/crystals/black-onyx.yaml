name: Black onyx
aliases: [Onyx, Black agate, Black chalcedony]
summary: Black chalcedony
description: >-
  True onyx has straight black and white layers, which cameo carvers cut through to make their
  pictures. The solid black kind is nearly always grey chalcedony, darkened with sugar and acid by a
  very old recipe.
colours: [black, white]
chakra_tags: [root]
intention_tags: [protection, grounding, confidence]
zodiac_signs: [leo, capricorn]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Victorians wore it in mourning; it is now thought of as a stone of self-control and staying power.
care_tips: >-
  Every scuff shows on the black polish, so store it apart from harder gems. Bleach and solvents may
  patch the colour.
origins: [Brazil, India, Uruguay, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: [Almost always dyed]
imitations: ["Black glass, which may show mould seams and glossy chips"]
similar_crystals:
  - slug: obsidian
    distinction: A chip in obsidian is mirror-glossy, while one in onyx is dull and waxy.
  - slug: jet
    distinction: Jet is warm to the touch and half the weight.
  - slug: black-tourmaline
    distinction: Tumbled tourmaline usually keeps small pits and grooves; onyx is flawlessly smooth.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#141416", "#3A3A40"]
