name: Black tourmaline
aliases: [Schorl, Schorlite]
summary: Iron-rich tourmaline
description: >-
  By far the commonest tourmaline, it grows in granite as coal-black columns, grooved along their
  length and shaped like a bulging triangle end-on. Warming one gives its ends opposite electric
  charges.
colours: [black]
chakra_tags: [root]
intention_tags: [protection, grounding]
zodiac_signs: [capricorn, scorpio, libra]
hardness_min: 7
hardness_max: 7.5
composition: NaFe₃Al₆(BO₃)₃Si₆O₁₈(OH)₄
streak: white
lustres: [vitreous, resinous]
transparencies: [opaque]
specific_gravity_min: 3.1
specific_gravity_max: 3.25
crystal_system: trigonal
magnetism: none
variety_of: Tourmaline
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The best-known guardian in modern crystal lore, it is customarily set by the front door to keep
  ill will outside.
care_tips: >-
  Raw logs are brittle and drop sharp crumbs in a bag, so carry a tumbled piece. A wet toothbrush
  cleans the grooves.
origins: [Brazil, Namibia, Pakistan, Madagascar, China]
ethical_notes: ""
ethical_sources: []
treatments: [Fractured pieces stabilised with resin]
imitations: ["Black glass or dyed agate beads, which are suspiciously free of pits"]
similar_crystals:
  - slug: obsidian
    distinction: Obsidian has smooth, curved breaks and no lengthwise grooves.
  - slug: shungite
    distinction: Shungite is much lighter and often leaves black on the fingers.
  - slug: black-onyx
    distinction: Onyx is lighter and polishes without the small pits typical of tourmaline.
artwork:
  shape: column
  pattern: striped
  colours: ["#151517", "#3D3E44"]
