name: Azurite
aliases: [Chessylite, Blue malachite, Azurite blueberry]
summary: Deep blue copper carbonate
description: >-
  It crystallises in the weathered tops of copper deposits, so deep a blue that big crystals look
  black. Medieval Europe's painters used it more than any other blue, and in the ground it slowly
  turns to malachite.
colours: [blue]
chakra_tags: [third_eye, throat]
intention_tags: [intuition, clarity]
zodiac_signs: [sagittarius, aquarius]
hardness_min: 3.5
hardness_max: 4
composition: Cu₃(CO₃)₂(OH)₂
streak: blue
lustres: [vitreous, dull]
transparencies: [translucent, opaque]
specific_gravity_min: 3.77
specific_gravity_max: 3.89
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: caution
toxicity_note: >-
  The blue that rubs off on fingers is a copper compound. Wash it off before eating and never inhale
  the powder.
properties: >-
  Tradition makes it the scholar's stone, kept at hand for insight and for making sense of dreams.
care_tips: >-
  Keep it cool and dry, and dust it with a soft brush. Heat blackens it, and even weak acid
  dissolves the sparkle.
origins: [Morocco, Namibia, China, Mexico, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Waxed or resin-stabilised for cutting]
imitations: ["Pressed powder and resin, which feels light"]
similar_crystals:
  - slug: lapis-lazuli
    distinction: Lapis is harder and flecked with brassy pyrite, where azurite has green malachite.
  - slug: sodalite
    distinction: Sodalite has white veins, leaves a white streak and is much lighter.
  - slug: linarite
    distinction: Linarite is a brighter electric blue, forms thin blades and is heavier.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#1F43BF", "#0C1A5E"]
