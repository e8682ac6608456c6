name: Blue aventurine
aliases: [Blue aventurine quartz]
summary: Blue quartz rock
description: >-
  A rock of tightly locked quartz grains, turned denim blue by specks of minerals such as
  dumortierite. It glitters far less than green aventurine, and under a lens looks like packed
  sugar.
colours: [blue, grey]
chakra_tags: [throat, third_eye]
intention_tags: [communication, calm, confidence]
zodiac_signs: [aries, libra]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with blue mineral inclusions
streak: white
lustres: [vitreous, waxy]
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
  People trying to stick to a decision carry it, trusting its reputation for self-discipline.
care_tips: >-
  Before washing bright beads, rub one with damp white cotton to see whether any dye comes off.
origins: [India, Brazil]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Dyed quartzite, with colour pooled between the grains"]
similar_crystals:
  - slug: sodalite
    distinction: Sodalite is a deeper royal blue with white veins, and it is lighter.
  - slug: blue-goldstone
    distinction: Blue goldstone is near-black glass crammed with evenly spaced glitter.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#5079AE", "#B9CDE6"]
