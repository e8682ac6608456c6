name: Moissanite
aliases: [Synthetic moissanite]
summary: Lab-grown silicon carbide gem
description: >-
  Henri Moissan found specks of it in rock from an Arizona meteor crater. Natural grains are too
  tiny to cut, so every gem is grown in a furnace, with over twice the fire of diamond.
colours: [colourless, yellow, green, grey]
chakra_tags: [crown]
intention_tags: [clarity, confidence]
zodiac_signs: []
hardness_min: 9.25
hardness_max: 9.5
composition: SiC
streak: white
lustres: [adamantine]
transparencies: [transparent]
specific_gravity_min: 3.21
specific_gravity_max: 3.22
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: true
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Sellers make a love token of its discovery story, calling it a stone that came from the stars.
care_tips: >-
  An oily rainbow film can build up from hard water and soap. Rub it off with a jeweller's polishing
  cloth.
origins: [United States, China, India]
ethical_notes: ""
ethical_sources: []
treatments: [Heated to whiten it, Coated for fancy colours]
imitations: ["Cubic zirconia, which is far heavier"]
similar_crystals:
  - slug: diamond
    distinction: >-
      Through a loupe, moissanite's back facets look doubled from the side; diamond's stay single.
  - slug: cubic-zirconia
    distinction: >-
      Cubic zirconia weighs nearly twice as much and fails a thermal diamond tester.
artwork:
  shape: point
  pattern: plain
  colours: ["#F7FAFC", "#CFE0F0"]
