name: Danburite
aliases: []
summary: Calcium borosilicate
description: >-
  Its bright, grooved prisms are diamond-shaped in cross-section and end in a chisel edge. It is
  named after Danbury in Connecticut, though most crystals now come from Charcas in Mexico.
colours: [colourless, white, pink, yellow]
chakra_tags: [crown, heart]
intention_tags: [calm, clarity, sleep]
zodiac_signs: [leo]
hardness_min: 7
hardness_max: 7.5
composition: CaB₂Si₂O₈
streak: white
lustres: [vitreous, greasy]
transparencies: [transparent, translucent]
specific_gravity_min: 2.93
specific_gravity_max: 3.02
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Recent lore ties it to angels and quiet thoughts, and some people keep one on the bedside table.
care_tips: >-
  Lukewarm soapy water suits it well. The thin edge at the tip is the first thing to chip, so lay it
  on something soft.
origins: [Mexico, Myanmar, Madagascar, Russia, Tanzania]
ethical_notes: ""
ethical_sources: []
treatments:
  - Occasionally irradiated to a honey colour, which may fade
  - Sometimes given an aura coating
imitations: []
similar_crystals:
  - slug: clear-quartz
    distinction: Quartz is six-sided with lines running across it; danburite's run lengthwise.
  - slug: topaz
    distinction: Topaz is heavier and usually has a flat cleavage break at its base.
artwork:
  shape: blade
  pattern: plain
  colours: ["#F7F1F1", "#EBCFD6"]
