name: Druzy quartz
aliases: [Druzy, Drusy quartz, Druse, Druzy agate, Sugar quartz]
summary: Crust of tiny quartz crystals
description: >-
  When thousands of quartz crystals start growing on a cavity wall at once, none has room to get
  big. The result is a coat like frosted sugar, every grain a complete little point.
colours: [white, colourless, grey, multicolour]
chakra_tags: [crown]
intention_tags: [joy, calm, clarity]
zodiac_signs: [cancer]
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous]
transparencies: [translucent, transparent]
specific_gravity_min: 2.6
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  So many points sharing one base have made it a symbol of harmony in a household or a team.
care_tips: >-
  Swish it in soapy water and let it drip dry, since towels leave lint on the points. Do not scrub
  metallic coatings.
origins: [Brazil, Uruguay, India, Morocco, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Dyed, Coated with titanium or gold]
imitations: ["Moulded resin with glitter, warm and light in the hand"]
similar_crystals:
  - slug: spirit-quartz
    distinction: Spirit quartz has its small crystals wrapped round one large central point.
  - slug: apophyllite
    distinction: Apophyllite crusts have square, mirror-bright faces that steel can scratch.
artwork:
  shape: geode
  pattern: speckled
  colours: ["#E9E6F0", "#A9A3BD"]
