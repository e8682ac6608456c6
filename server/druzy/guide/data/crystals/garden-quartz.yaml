name: Garden quartz
aliases: [Lodolite, Lodalite, Scenic quartz, Shaman quartz, Inclusion quartz]
summary: Quartz with mossy inclusions
description: >-
  Chlorite, clay and iron oxides settled on a growing crystal and were sealed in as miniature
  landscapes. Cutters polish a dome over the scene, which magnifies it like a paperweight.
colours: [colourless, green, brown, pink]
chakra_tags: [crown, third_eye]
intention_tags: [intuition, calm, change]
zodiac_signs: [virgo, cancer]
hardness_min: 7
hardness_max: 7
composition: SiO₂ with chlorite, clay and iron oxides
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
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  People gaze into it as an aid to daydream and meditation, imagining a walk through the scenery.
care_tips: >-
  Polish the dome with a lens cloth. If the garden is open at the back, keep brushes away from that
  side.
origins: [Brazil, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: [Quartz with coloured powder glued to the back]
similar_crystals:
  - slug: phantom-quartz
    distinction: In phantom quartz the inclusions trace the outline of an earlier crystal tip.
  - slug: moss-agate
    distinction: Moss agate is milky and waxy, never water-clear.
artwork:
  shape: point
  pattern: speckled
  colours: ["#DDE5DC", "#62803F"]
