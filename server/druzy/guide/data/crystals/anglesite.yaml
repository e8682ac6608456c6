name: Anglesite
aliases: []
summary: Lead sulfate
description: >-
  When galena weathers it can turn into these brilliant, startlingly heavy crystals, sometimes with
  a dark core of the old ore inside. It is named after Anglesey, where it was found at Parys
  Mountain.
colours: [colourless, white, yellow, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2.5
hardness_max: 3
composition: PbSO₄
streak: white
lustres: [adamantine, resinous, vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 6.3
specific_gravity_max: 6.4
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  About two-thirds of its weight is lead. Handle it sparingly, wash afterwards and lock it away from
  children.
properties: >-
  Lemon-yellow crystals from Touissit in Morocco are the ones that collectors compete for.
care_tips: >-
  Heavy and brittle, it can chip under its own weight. Seat it in foam in a closed case, where it
  will never need dusting.
origins: [Morocco, Namibia, Italy, Australia, United Kingdom]
ethical_notes: ""
ethical_sources: []
treatments: [Some Moroccan crystals were dipped in bleach to turn them amber-red]
imitations: []
similar_crystals:
  - slug: cerussite
    distinction: Cerussite often twins into stars and lattices, which anglesite never does.
  - slug: barite
    distinction: Barite is lighter and glassy, without the diamond-like shine.
artwork:
  shape: blade
  pattern: plain
  colours: ["#F1E39A", "#D9D9D2"]
