name: Cherry quartz
aliases: [Cherry quartz glass, Cherry glass]
summary: Man-made pink glass
description: >-
  Despite the name, this is clear glass with wisps of red stirred through it while molten, like
  syrup in water. Look closely and you will nearly always find a round air bubble.
colours: [pink, red, colourless]
chakra_tags: [heart]
intention_tags: [love, joy]
zodiac_signs: []
hardness_min: 5
hardness_max: 6
composition: Glass with red colourant
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.2
specific_gravity_max: 2.6
crystal_system: amorphous
magnetism: none
variety_of: ""
is_man_made: true
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Bead sellers link it with hope and young love, on the strength of its colour alone.
care_tips: >-
  Knot or space the beads when stringing them, because real quartz neighbours will scuff the glass.
origins: [China]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: strawberry-quartz
    distinction: Strawberry quartz has tiny glittering flecks and no round bubbles.
  - slug: rose-quartz
    distinction: Rose quartz is evenly misty, with no red streamers.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#EE6F7C", "#FBE1DF"]
