name: Uraninite
aliases: [Pitchblende]
summary: Radioactive uranium oxide
description: >-
  The main ore of uranium, found as very heavy black cubes or pitch-like, bubbly masses. Marie and
  Pierre Curie discovered polonium and radium in it in 1898.
colours: [black, brown, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5
hardness_max: 6
composition: UO₂
streak: black
lustres: [metallic, greasy, dull]
transparencies: [opaque]
specific_gravity_min: 6.5
specific_gravity_max: 10.95
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  It is strongly radioactive and releases radon gas. Never carry, wear or cut it; limit handling,
  use gloves and keep it far from children and occupied rooms.
properties: >-
  Its place is in the history of science, not in crystal practice, and only equipped collectors
  should own it.
care_tips: >-
  It needs a closed, marked container in a ventilated outbuilding. Check local law before buying or
  posting any.
origins: [Canada, DR Congo, Czechia, Germany, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: magnetite
    distinction: Magnetite grabs a magnet and leaves a Geiger counter quiet.
  - slug: hematite
    distinction: Kidney-shaped hematite is reddish where worn and is not radioactive.
artwork:
  shape: botryoidal
  pattern: plain
  colours: ["#22221F", "#4D4C42"]
