name: Red tiger's eye
aliases: [Red tiger eye, Bull's eye, Ox eye, Dragon's eye]
summary: Heat-reddened tiger's eye
description: >-
  Heat turns the golden iron oxide in tiger's eye to red hematite while leaving the silky shimmer
  intact. Nature occasionally does the job, but nearly all shop stones have been in a kiln.
colours: [red, brown]
chakra_tags: [root, sacral]
intention_tags: [energy, confidence]
zodiac_signs: [aries, leo]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with iron oxide fibres
streak: white
lustres: [silky, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.64
specific_gravity_max: 2.71
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  People who put things off are told to keep it on the desk, as it is reputed to stir them into
  starting.
care_tips: >-
  The baked-in colour needs no shade. Buff it with a cloth, never sandpaper, as traces of asbestos
  fibre can remain inside.
origins: [South Africa, Namibia]
ethical_notes: ""
ethical_sources: []
treatments: [Almost always heated, Cherry shades are dyed]
imitations: ["Fibre-optic glass, with one perfectly even line"]
similar_crystals:
  - slug: mahogany-obsidian
    distinction: Mahogany obsidian has still, blotchy patches with no travelling band of light.
  - slug: tigers-eye
    distinction: Unheated tiger's eye is golden brown instead of mahogany red.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#8E2F22", "#3D1410"]
