name: Rhodochrosite
aliases: [Inca rose, Rosa del Inca, Manganese spar, Raspberry spar]
summary: Pink manganese carbonate
description: >-
  Argentina's stalactites slice into frilly rings of pink and white, while Colorado's Sweet Home
  mine gave clear, cherry-red crystals. Both grew in veins of silver and other ores.
colours: [pink, red, white]
chakra_tags: [heart, solar_plexus]
intention_tags: [love, joy]
zodiac_signs: [leo, scorpio]
hardness_min: 3.5
hardness_max: 4
composition: MnCO₃
streak: white
lustres: [vitreous, pearly]
transparencies: [translucent, opaque, transparent]
specific_gravity_min: 3.45
specific_gravity_max: 3.7
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: caution
toxicity_note: >-
  Its dust contains manganese, which is harmful to breathe. Cut it only wet, and wash your hands
  after handling crumbly pieces.
properties: >-
  An Andean tale calls it the blood of Inca rulers turned to stone; today it stands for kindness
  towards oneself.
care_tips: >-
  It is too soft for an everyday ring. Put it on after perfume, and store it dry and shaded so the
  surface does not brown.
origins: [Argentina, United States, South Africa, Peru, China]
ethical_notes: ""
ethical_sources: []
treatments: [Slices stabilised with resin or wax]
imitations: ["Pressed powder and resin, with stripes that look painted"]
similar_crystals:
  - slug: rhodonite
    distinction: Rhodonite has black veins instead of white bands and is hard enough to mark glass.
  - slug: mangano-calcite
    distinction: >-
      Mangano calcite is paler, lighter in the hand and glows hot pink under ultraviolet light.
  - slug: pink-opal
    distinction: Pink opal is far lighter and has no lacy banding.
artwork:
  shape: slice
  pattern: striped
  colours: ["#E8607F", "#FBDDE0"]
