name: Ammolite
aliases: [Calcentine, Aapoak]
summary: Iridescent fossil shell
description: >-
  In Alberta's Bearpaw shale, ammonite shells kept their pearly layers for some 70 million years.
  The gem is a film often under a millimetre thick, crazed like dragon skin and blazing red and
  green.
colours: [multicolour, red, green, gold]
chakra_tags: [root]
intention_tags: [abundance, change]
zodiac_signs: [aquarius]
hardness_min: 3.5
hardness_max: 4.5
composition: Fossil aragonite (CaCO₃)
streak: white
lustres: [vitreous, pearly, resinous]
transparencies: [opaque]
specific_gravity_min: 2.6
specific_gravity_max: 2.85
crystal_system: orthorhombic
magnetism: none
variety_of: Aragonite
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Blackfoot tradition honours ammonite fossils as iniskim, the buffalo stones that called in the
  herds.
care_tips: >-
  Most pieces are glued under a clear cap, and soaking can lift it. A barely damp cloth is enough.
origins: [Canada, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Stabilised with resin, Made into doublets or triplets with a quartz or spinel cap]
imitations: ["Foil under glass or resin, which looks crinkled"]
similar_crystals:
  - slug: boulder-opal
    distinction: Opal's colours flicker from within; ammolite's lie in a flat, cracked skin.
artwork:
  shape: slice
  pattern: veined
  colours: ["#D9412B", "#2FB56A"]
