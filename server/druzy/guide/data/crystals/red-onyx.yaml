name: Red onyx
aliases: []
summary: Red chalcedony, usually dyed
description: >-
  In the bead trade this name means chalcedony of an even, glowing red. Most begins as grey agate,
  which is soaked in an iron solution and then heated to fix the colour.
colours: [red, orange]
chakra_tags: [root]
intention_tags: [confidence, energy, protection]
zodiac_signs: [leo]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous, waxy]
transparencies: [translucent]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Modern custom pairs the self-control credited to onyx with the boldness long attached to the
  colour red.
care_tips: >-
  Rub new beads with a damp white tissue before wearing them. If it comes away pink, the dye may
  also fade in sun.
origins: [Brazil, India, Uruguay]
ethical_notes: >-
  Agate grinding in Gujarat's home workshops exposed about 15,000 grinders to silica dust, according
  to a 2003 study. That concerns where a stone was cut, not red onyx in particular.
ethical_sources:
  - title: Silica dust in Gujarat's agate workshops
    url: https://www.ncbi.nlm.nih.gov/books/NBK11750/box/A8996/?report=objectonly
treatments: [Stained with iron salts and heated, Dyed]
imitations: ["Red glass, with bubbles or mould seams"]
similar_crystals:
  - slug: carnelian
    distinction: Natural carnelian is more orange, with uneven clouds of colour when backlit.
  - slug: sardonyx
    distinction: Sardonyx has straight white layers between the red ones.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#B81F24", "#7A1018"]
