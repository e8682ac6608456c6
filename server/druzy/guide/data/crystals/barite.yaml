name: Barite
aliases: [Baryte, Barytes, Heavy spar]
summary: Barium sulfate
description: >-
  Pick it up and the name, Greek for heavy, explains itself: few pale minerals weigh so much. It
  forms glassy tablets and crested blades in ore veins, and most that is mined goes into oil-well
  drilling mud.
colours: [white, yellow, blue, colourless]
chakra_tags: [third_eye, crown]
intention_tags: [intuition, clarity]
zodiac_signs: [aquarius]
hardness_min: 3
hardness_max: 3.5
composition: BaSO₄
streak: white
lustres: [vitreous, pearly, resinous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 4.3
specific_gravity_max: 4.6
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Modern lore keeps it by the bed for remembering dreams; alchemists marvelled that roasted pieces
  glowed in the dark.
care_tips: >-
  Hot or icy water can crack it, so rinse at room temperature. Blue crystals may change colour in
  the sun.
origins: [Morocco, Peru, China, United States, United Kingdom]
ethical_notes: ""
ethical_sources: []
treatments: [Sometimes irradiated to deepen blue]
imitations: []
similar_crystals:
  - slug: celestite
    distinction: >-
      Celestite is slightly lighter and more often lines geodes; blue pieces can need a laboratory.
  - slug: calcite
    distinction: Calcite weighs little more than half as much and fizzes in acid.
artwork:
  shape: blade
  pattern: plain
  colours: ["#E6C37A", "#F5EBD3"]
