name: Spodumene
aliases: [Triphane]
summary: Lithium aluminium silicate
description: >-
  Flat, deeply grooved crystals that can outgrow a bus: one in South Dakota was over twelve metres
  long. Dull ones are mined for battery lithium, and clear ones include kunzite and hiddenite.
colours: [colourless, yellow, grey, green]
chakra_tags: [heart, crown]
intention_tags: [calm, clarity]
zodiac_signs: [scorpio]
hardness_min: 6.5
hardness_max: 7
composition: LiAlSi₂O₆
streak: white
lustres: [vitreous, pearly]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 3.03
specific_gravity_max: 3.23
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The pale yellow kind is thought by enthusiasts to clear away stale moods and leave room for
  contentment.
care_tips: >-
  It splits lengthways with little warning, so lay long blades flat. Tinted crystals keep their
  colour best in a drawer.
origins: [Afghanistan, Pakistan, Brazil, Australia, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Irradiated to a vivid green that fades within days]
imitations: []
similar_crystals:
  - slug: heliodor
    distinction: Heliodor is six-sided and does not break into long splinters.
  - slug: scapolite
    distinction: Scapolite is lighter and square in section instead of flattened.
artwork:
  shape: blade
  pattern: striped
  colours: ["#EDE8B8", "#C9D6B0"]
