name: Yellow aventurine
aliases: [Golden aventurine, Yellow jade]
summary: Golden quartzite with mica
description: >-
  A sugary quartz rock stained butter yellow by iron, with scattered flakes of mica. Many pieces
  barely sparkle at all, and the same material is often sold as yellow jade.
colours: [yellow, gold]
chakra_tags: [solar_plexus]
intention_tags: [confidence, joy, abundance]
zodiac_signs: [leo, aries]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with mica and iron oxides
streak: white
lustres: [vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.64
specific_gravity_max: 2.69
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Ditherers are its intended owners in shop lore, which says that it makes a choice easier to stand
  by.
care_tips: >-
  Natural pieces wash well. Be wary of neon-lemon beads, which are dyed and can bleed onto their
  string.
origins: [India, Brazil, China]
ethical_notes: ""
ethical_sources: []
treatments: [Bright shades are dyed]
imitations: []
similar_crystals:
  - slug: honey-calcite
    distinction: Honey calcite shows flat cleavage flashes and cannot scratch glass.
  - slug: yellow-jasper
    distinction: Yellow jasper blocks a torch beam, while aventurine glows at the edges.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#E6BC4E", "#FAEBB0"]
