name: Phantom quartz
aliases: [Ghost quartz, Green phantom quartz, Chlorite phantom quartz, Shadow quartz]
summary: Quartz showing its earlier outlines
description: >-
  The crystal paused, a dust of chlorite, clay or hematite settled on its tip, and then it grew on.
  Each pause left a ghostly peak inside, like a child's height marked on a door frame.
colours: [colourless, green, white, red]
chakra_tags: [crown, heart]
intention_tags: [change, clarity, intuition]
zodiac_signs: []
hardness_min: 7
hardness_max: 7
composition: SiO₂ with layers of inclusions
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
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
  Believers see in it a picture of personal growth, in which every earlier self is still there.
care_tips: >-
  The ghost is sealed in and cannot wash out. Light it from the side against a plain background to
  count the layers.
origins: [Brazil, Madagascar, China, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Faces polished to show the phantom]
imitations: ["Lab-grown green quartz on a natural base, with a bristly coat of tiny points"]
similar_crystals:
  - slug: garden-quartz
    distinction: >-
      Garden quartz has shapeless mossy mounds; a phantom repeats the form of the point.
artwork:
  shape: point
  pattern: striped
  colours: ["#EBF1EE", "#6E9C78"]
