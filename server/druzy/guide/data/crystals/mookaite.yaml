name: Mookaite
aliases: [Mookaite jasper, Mook jasper, Mookite, Moukaite, Australian jasper]
summary: Silicified Australian sea-floor rock
description: >-
  Its mustard, plum and cream began as the skeletons of plankton settling in a Cretaceous sea. It is
  dug in one place, Mooka Creek in Western Australia.
colours: [red, yellow, purple, white]
chakra_tags: [root, solar_plexus]
intention_tags: [grounding, energy, change]
zodiac_signs: [virgo, scorpio]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with iron oxides
streak: white
lustres: [waxy, vitreous, dull]
transparencies: [opaque]
specific_gravity_min: 2.55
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
  Lore casts it as the traveller's stone, for those who want a taste for adventure and trust in
  their instincts.
care_tips: >-
  It takes a porcelain shine and is just as brittle, so beware of tiled floors and of sharp edges on
  rough.
origins: [Australia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: polychrome-jasper
    distinction: >-
      Polychrome jasper has softer, desert shades with grey-teal, and lacks the strong plum and
      mustard.
  - slug: yellow-jasper
    distinction: >-
      Yellow jasper keeps to ochre tones, with no burgundy blocks.
  - slug: red-jasper
    distinction: >-
      Red jasper is a single brick colour throughout.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#8E2F3C", "#E2A92F"]
