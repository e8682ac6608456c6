name: Dendritic agate
aliases: [Dendrite agate, Mocha stone, Shajar, Dendritic chalcedony]
summary: Chalcedony with fern-like markings
description: >-
  The tiny trees inside were never alive. They are manganese and iron oxides that crept along
  hairline gaps in pale chalcedony, branching the way frost does on a window.
colours: [white, grey, black, brown]
chakra_tags: [root, heart]
intention_tags: [abundance, grounding, calm]
zodiac_signs: [gemini, virgo]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with manganese and iron oxides
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  An ancient Greek poem on stones says that an agate with trees in it, tied to the plough oxen,
  brings a full harvest.
care_tips: >-
  Picture pieces are cut very thin to show the ferns, so wash them over a towel and do not have them
  repolished.
origins: [India, Brazil, Madagascar, Kazakhstan, United States]
ethical_notes: >-
  Indian agate is often worked in Gujarat, where a 2003 study found home workshops exposing 15,000
  grinders, and their families, to silica dust. It covered agate of all kinds.
ethical_sources:
  - title: Silica dust in Gujarat's agate workshops
    url: https://www.ncbi.nlm.nih.gov/books/NBK11750/box/A8996/?report=objectonly
treatments: []
imitations: [Chalcedony with a tree etched on the surface]
similar_crystals:
  - slug: dendritic-opal
    distinction: Dendritic opal is lighter in the hand and a denser, porcelain white.
  - slug: moss-agate
    distinction: Moss agate holds green tangles in three dimensions rather than flat black ferns.
  - slug: tree-agate
    distinction: Tree agate is opaque white with green markings.
artwork:
  shape: slice
  pattern: veined
  colours: ["#E6E3DC", "#2E2823"]
