name: Red aventurine
aliases: [Red aventurine quartz]
summary: Glittering red quartzite
description: >-
  Tiny plates of hematite or goethite tint this quartz rock brick red and make it glint as it turns.
  The sparkle is subtle, and easiest to catch under a single bright lamp.
colours: [red, orange, brown]
chakra_tags: [root, sacral]
intention_tags: [energy, confidence, creativity]
zodiac_signs: [aries]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with hematite or goethite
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
  Shop lore recommends it for the dull middle of a long project, when the first enthusiasm has worn
  off.
care_tips: >-
  Skin oil mutes the glitter; a drop of washing-up liquid in warm water brings it back.
origins: [India, Brazil, Russia]
ethical_notes: ""
ethical_sources: []
treatments: [Pale quartzite dyed red]
imitations: ["Goldstone glass, with far denser glitter"]
similar_crystals:
  - slug: goldstone
    distinction: Goldstone is glass packed with even, brilliant copper sparks.
  - slug: red-jasper
    distinction: Red jasper is smooth and fully opaque, with no sugary grain or glint.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#B5523B", "#F0B08A"]
