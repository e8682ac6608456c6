name: Picture jasper
aliases: [Landscape jasper, Scenic jasper, Biggs jasper, Owyhee jasper, Kalahari jasper]
summary: Jasper with desert scenes
description: >-
  Dunes, mesas and far horizons appear wherever it is sliced. They were drawn by iron-rich water
  seeping through mud or volcanic ash, which silica later hardened.
colours: [brown, yellow, black]
chakra_tags: [root, third_eye]
intention_tags: [grounding, creativity, calm]
zodiac_signs: [leo, capricorn]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with iron oxides
streak: white
lustres: [dull, waxy, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.91
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Some read its scenes as messages from the Earth, and choose a piece that reminds them of home.
care_tips: >-
  Sandier pieces absorb oil, which muddies the view, so clean it with soap rather than polish.
origins: [United States, Namibia, South Africa]
ethical_notes: ""
ethical_sources: []
treatments: [Porous pieces sealed with wax or resin]
imitations: []
similar_crystals:
  - slug: petrified-wood
    distinction: >-
      Petrified wood shows growth rings and a fine cell pattern when magnified.
  - slug: polychrome-jasper
    distinction: >-
      Polychrome jasper has broad pools of red and teal with few fine lines.
  - slug: picasso-marble
    distinction: >-
      Picasso marble is greyer and softer, with straight lines that cross.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#D3AC78", "#6C4528"]
