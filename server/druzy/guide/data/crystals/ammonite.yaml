name: Ammonite
aliases: [Ammonite fossil, Snakestone, Cleoniceras]
summary: Fossil spiral shell
description: >-
  The coiled shell of a squid relative that died out with the dinosaurs. Sawn in half, it shows the
  chambers that kept the animal afloat, now filled with honey-coloured calcite or lined with pyrite.
colours: [brown, gold, grey, white]
chakra_tags: [root, third_eye]
intention_tags: [change, grounding, abundance]
zodiac_signs: [aquarius, capricorn]
hardness_min: 3
hardness_max: 4
composition: Fossil shell, usually calcite and aragonite (CaCO₃)
streak: white
lustres: [vitreous, pearly, dull]
transparencies: [translucent, opaque]
specific_gravity_min: 2.6
specific_gravity_max: 2.95
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Whitby legend says they are snakes that St Hilda turned to stone, and feng shui reads the spiral
  as growing fortune.
care_tips: >-
  Polished halves need only a soft cloth. Brassy pyritised ones must stay bone dry or they crumble
  to powder.
origins: [Madagascar, Morocco, United Kingdom, Russia, Germany]
ethical_notes: ""
ethical_sources: []
treatments: [Gaps filled with resin, Missing inner coils carved in]
imitations: ["Resin or plaster casts, with pinhole bubbles", Spirals carved from plain rock]
similar_crystals:
  - slug: orthoceras
    distinction: >-
      Orthoceras is a straight cone with simple curved chambers, usually in black limestone.
  - slug: ammolite
    distinction: >-
      Ammolite is only the vividly iridescent shell layer, with colour across its whole face.
artwork:
  shape: slice
  pattern: striped
  colours: ["#B07A3A", "#4E3018"]
