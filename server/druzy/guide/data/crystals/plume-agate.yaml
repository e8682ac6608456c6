name: Plume agate
aliases: [Feather agate, Graveyard Point agate]
summary: Agate with feathery inclusions
description: >-
  Ostrich feathers of red, gold, white or black billow up through clear chalcedony. Cutters never
  know what a nodule holds until the saw passes through at just the right angle.
colours: [white, red, yellow, black]
chakra_tags: [third_eye]
intention_tags: [creativity, calm]
zodiac_signs: [gemini]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with iron and manganese oxides
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The feathers suggest flight, so it is kept as an encouragement to daydream and aim high.
care_tips: >-
  Stand a slice where daylight comes through it; natural plumes will not fade. Use a stand with
  padded grips.
origins: [United States, Mexico, Indonesia]
ethical_notes: ""
ethical_sources: []
treatments: [Thin slices capped with clear quartz]
imitations: []
similar_crystals:
  - slug: moss-agate
    distinction: >-
      Moss agate has tangled threads, usually green, instead of full, soft feathers.
  - slug: dendritic-agate
    distinction: >-
      Dendrites lie flat in one plane, while plumes have depth.
artwork:
  shape: slice
  pattern: veined
  colours: ["#EEE5D8", "#BF5B2E"]
