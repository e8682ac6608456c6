name: Kunzite
aliases: [Pink spodumene, Lilac spodumene]
summary: Lilac-pink spodumene
description: >-
  Manganese tints these flat, grooved crystals, and the colour is far deeper when you look down
  their length. It was named in 1903 after George Kunz, the gem expert at Tiffany's.
colours: [pink, purple]
chakra_tags: [heart, crown]
intention_tags: [love, calm]
zodiac_signs: [taurus, libra, scorpio]
hardness_min: 6.5
hardness_max: 7
composition: LiAlSi₂O₆
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.15
specific_gravity_max: 3.21
crystal_system: monoclinic
magnetism: none
variety_of: Spodumene
is_man_made: false
water_rating: safe
sunlight_rating: avoid
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Crystal lore gives it to guarded people, as encouragement to let someone in again.
care_tips: >-
  Sunlight bleaches it, which is why jewellers call it an evening stone. One sharp knock can split
  it lengthways.
origins: [Afghanistan, Pakistan, Brazil, Madagascar, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Irradiated and heated to deepen the pink]
imitations: ["Pink glass, which is the same shade from every direction", Synthetic pink spinel]
similar_crystals:
  - slug: morganite
    distinction: >-
      Morganite is peachier and grows as six-sided crystals, not flat grooved blades.
  - slug: rose-quartz
    distinction: >-
      Rose quartz is cloudy and breaks in curves; kunzite splits into flat, splintery pieces.
  - slug: pink-tourmaline
    distinction: >-
      Seen end-on, tourmaline is a rounded triangle and kunzite a flattened oblong.
artwork:
  shape: blade
  pattern: plain
  colours: ["#E9B5DC", "#C48AD0"]
