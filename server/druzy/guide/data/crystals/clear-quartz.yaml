name: Clear quartz
aliases:
  - Quartz
  - Rock crystal
  - Quartz crystal
  - Crystal quartz
  - Quartz point
  - Quartz cluster
  - Quartz geode
summary: Colourless crystalline silica
description: >-
  The Greeks took it for ice frozen too hard to melt and called it krystallos, the root of our word
  crystal. Squeezed, it makes a tiny voltage, the effect that lets a sliver of quartz keep time in a
  watch.
colours: [colourless, white]
chakra_tags: [crown]
intention_tags: [clarity, energy, intuition]
zodiac_signs: [aries, leo]
hardness_min: 7
hardness_max: 7
composition: SiO₂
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
  The all-rounder of crystal lore, it is believed to hold any intention and to amplify the stones
  around it.
care_tips: >-
  Wash it freely in lukewarm water. Keep spheres out of direct sun, where they act as lenses and can
  start a fire.
origins: [Brazil, United States, Madagascar, China, Switzerland]
ethical_notes: ""
ethical_sources: []
treatments: [Cleaned with acid to remove iron stains, Points often cut and polished to shape]
imitations:
  - Glass, sold as smelted quartz, with round bubbles or swirls
  - Laboratory-grown clusters on a flat base
similar_crystals:
  - slug: iceland-spar
    distinction: Iceland spar doubles any print beneath it and is easily scratched.
  - slug: apophyllite
    distinction: Apophyllite's points are four-sided, with a pearly gleam.
  - slug: danburite
    distinction: Danburite ends in a chisel edge and is diamond-shaped in cross-section.
artwork:
  shape: point
  pattern: plain
  colours: ["#F4F8FB", "#C3D3E0"]
