name: Zoisite
aliases: [Green zoisite, Saualpite]
summary: Calcium aluminium silicate
description: >-
  The modest parent of tanzanite and thulite is usually grey, brown or green, in grooved prisms or
  grainy masses. It was found in Austria's Saualpe and named in 1805 for the naturalist Sigmund
  Zois.
colours: [green, grey, brown, yellow]
chakra_tags: [heart]
intention_tags: [change, creativity, joy]
zodiac_signs: [gemini]
hardness_min: 6
hardness_max: 7
composition: Ca₂Al₃(SiO₄)(Si₂O₇)O(OH)
streak: white
lustres: [vitreous, pearly]
transparencies: [translucent, transparent, opaque]
specific_gravity_min: 3.1
specific_gravity_max: 3.36
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Present-day lore calls it a stone of return, for picking up your own plans again after an
  interruption.
care_tips: >-
  Massive pieces are hard-wearing, but single crystals have one perfect cleavage and should travel
  well padded.
origins: [Tanzania, Austria, Pakistan, Norway, Kenya]
ethical_notes: ""
ethical_sources: []
treatments: [Brown vanadium-bearing crystals heated to make tanzanite]
imitations: []
similar_crystals:
  - slug: epidote
    distinction: Epidote is a darker pistachio green and slightly heavier.
  - slug: green-aventurine
    distinction: Green aventurine is lighter in the hand and glints with mica.
artwork:
  shape: column
  pattern: striped
  colours: ["#5E9A5C", "#A5A880"]
