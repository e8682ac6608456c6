name: Bastnäsite
aliases: [Bastnaesite]
summary: Rare-earth carbonate
description: >-
  The world's main ore of cerium and neodymium ends up in magnets, motors and headphones. Named
  after Bastnäs in Sweden, it occurs as clear, cognac-coloured hexagonal tablets at Zagi Mountain in
  Pakistan.
colours: [brown, orange, yellow]
chakra_tags: [sacral]
intention_tags: [creativity]
zodiac_signs: []
hardness_min: 4
hardness_max: 5
composition: (Ce,La,Y)CO₃F
streak: white
lustres: [vitreous, greasy]
transparencies: [transparent, translucent]
specific_gravity_min: 4.9
specific_gravity_max: 5.2
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It may contain a little thorium and be faintly radioactive. Avoid its dust and do not wear it
  against the skin.
properties: >-
  What little lore it has is new, and concerns turning ideas into something solid.
care_tips: >-
  Its tablets part into thin plates when knocked. A gem jar with a foam insert keeps one safe.
origins: [Pakistan, China, United States, Madagascar, Sweden]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: monazite
    distinction: Monazite forms wedge-shaped crystals and is usually much more radioactive.
  - slug: zircon
    distinction: Zircon is square in cross-section and hard enough to scratch glass.
artwork:
  shape: column
  pattern: plain
  colours: ["#C06A28", "#7A3813"]
