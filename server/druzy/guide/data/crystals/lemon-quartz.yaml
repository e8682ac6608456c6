name: Lemon quartz
aliases: [Ouro verde quartz, Oro verde quartz, Green gold quartz, Lemon citrine]
summary: Irradiated greenish-yellow quartz
description: >-
  The quartz is natural, but the sharp, greenish yellow nearly always comes from gamma rays followed
  by gentle heat. The process leaves no radioactivity behind.
colours: [yellow, green]
chakra_tags: [solar_plexus]
intention_tags: [clarity, joy, abundance]
zodiac_signs: [gemini]
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous]
transparencies: [transparent]
specific_gravity_min: 2.65
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Sellers recommend it for concentration, a recent belief that has made it a popular gift before
  exams.
care_tips: >-
  Heat and long spells of sunshine can undo the treated colour, so put it in a drawer between
  wearings.
origins: [Brazil]
ethical_notes: ""
ethical_sources: []
treatments: ["Irradiated and heated, almost always"]
imitations: ["Yellow glass, often with round bubbles", Synthetic quartz]
similar_crystals:
  - slug: citrine
    distinction: >-
      Citrine is a warmer honey or orange, with no hint of green.
  - slug: heliodor
    distinction: >-
      Heliodor is a little harder and heavier, and its crystals usually end flat, not in a point.
artwork:
  shape: point
  pattern: plain
  colours: ["#EDE552", "#C4C93A"]
