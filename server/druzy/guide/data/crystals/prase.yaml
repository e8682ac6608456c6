name: Prase
aliases: [Prase quartz, Prasem, Seriphos green quartz]
summary: Leek-green included quartz
description: >-
  Named from the Greek for leek, this quartz is stuffed with minute green needles. On the island of
  Serifos it grows as tapering crystals that look like young shoots.
colours: [green]
chakra_tags: [heart]
intention_tags: [calm, grounding]
zodiac_signs: []
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with actinolite or hedenbergite
streak: white
lustres: [vitreous, waxy]
transparencies: [translucent, opaque]
specific_gravity_min: 2.6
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
  European crystal lore recommends it to the hot-tempered, as a stone for making up after a quarrel.
care_tips: >-
  The colour is built in and will not fade, but slim crystals part easily from their crumbly base.
origins: [Greece, China, Russia, Germany, Australia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: chrysoprase
    distinction: >-
      Chrysoprase is a brighter apple green and never forms visible crystals.
  - slug: prasiolite
    distinction: >-
      Prasiolite is pale and clear, with nothing floating in it.
artwork:
  shape: cluster
  pattern: cloudy
  colours: ["#6C9A62", "#B9D2A6"]
