name: Dyed agate
aliases: [Coloured agate, Stained agate, Dyed agate slice]
summary: Artificially coloured agate
description: >-
  Grey agate soaks up colour in its porous bands while the dense ones stay white. Cutters in
  Idar-Oberstein perfected the craft in the 1800s, and it lies behind every hot pink or electric
  blue slice.
colours: [blue, pink, purple, green]
chakra_tags: []
intention_tags: [joy, creativity]
zodiac_signs: [gemini]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with dye
streak: white
lustres: [vitreous, waxy]
transparencies: [translucent]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: caution
sunlight_rating: avoid
toxicity_rating: safe
toxicity_note: ""
properties: >-
  People tend to choose it by the customary meaning of its colour, such as blue for calm or pink for
  affection.
care_tips: >-
  Pinks and purples can fade within weeks in a sunny window. Wet pieces may bleed, so keep them off
  pale cloth and wood.
origins: [Brazil, India, China, Uruguay]
ethical_notes: >-
  Agate grinding in Khambhat, India, causes silicosis. A 2010 study confirmed it in 85 of 123
  workers, though all were already suspected cases, so that is not the rate across the trade.
ethical_sources:
  - title: Silicosis among agate workers in Khambhat (Lung India, 2010)
    url: http://pubmedcentralcanada.ca/pmcc/articles/PMC2988173/
treatments: ["Always dyed, sometimes with heat to fix the colour"]
imitations: ["Poured resin slices, which feel warm and light"]
similar_crystals:
  - slug: agate
    distinction: Natural agate keeps to greys, browns and reds, with no colour pooled in its cracks.
  - slug: blue-lace-agate
    distinction: Blue lace agate is a soft powder blue, never electric.
artwork:
  shape: slice
  pattern: striped
  colours: ["#1673D6", "#F05CB0"]
