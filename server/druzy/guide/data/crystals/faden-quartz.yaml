name: Faden quartz
aliases: [Faden, Thread quartz]
summary: Quartz with a white thread
description: >-
  A milky line runs through these flat crystals, and Faden is German for thread. It is the scar left
  as a rock fissure slowly widened, snapping the crystal over and over while it regrew.
colours: [colourless, white]
chakra_tags: [crown]
intention_tags: [love, communication, change]
zodiac_signs: [scorpio]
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
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Having broken and mended so often, it is exchanged as a token of ties that hold across distance.
care_tips: >-
  The plates can be as thin as a biscuit, so store them flat with nothing on top.
origins: [Pakistan, Switzerland, France, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: clear-quartz
    distinction: Ordinary quartz may have wispy veils, but no single cord running from edge to edge.
artwork:
  shape: blade
  pattern: veined
  colours: ["#DDE8EF", "#FFFFFF"]
