name: Super seven
aliases: [Super 7, Melody's stone, Sacred seven]
summary: Included amethyst and smoky quartz
description: >-
  A trade name for Brazilian quartz zoned purple, smoky and clear, and shot with reddish needles.
  Seven minerals are advertised, but three are just quartz and the needles are mostly goethite or
  hematite.
colours: [purple, brown, red, colourless]
chakra_tags: [crown, third_eye]
intention_tags: [intuition, change, clarity]
zodiac_signs: []
hardness_min: 7
hardness_max: 7
composition: SiO₂ with goethite and hematite
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.65
specific_gravity_max: 2.7
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The crystal author Melody popularised it, teaching that even a chip carries the virtues of all
  seven stones.
care_tips: >-
  Backlight slices with a cool lamp instead of a window, where the amethyst zones would slowly
  bleach.
origins: [Brazil]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: [Ordinary included amethyst relabelled at a higher price]
similar_crystals:
  - slug: amethyst
    distinction: Plain amethyst lacks the sprays of red and brown needles.
  - slug: fire-quartz
    distinction: Fire quartz has red inclusions but no purple zones.
artwork:
  shape: point
  pattern: speckled
  colours: ["#8558A8", "#A8442E"]
