name: Bumblebee jasper
aliases: [Bumblebee stone, Bumblebee agate, Eclipse stone]
summary: Banded calcite with arsenic sulfide
description: >-
  Not a jasper at all, but a soft carbonate rock from near Papandayan volcano in Java. The yellow
  and orange stripes are coloured by arsenic sulfides, and the black by very fine pyrite.
colours: [yellow, orange, black, grey]
chakra_tags: [solar_plexus, sacral]
intention_tags: [confidence, energy, joy]
zodiac_signs: [leo]
hardness_min: 3
hardness_max: 4
composition: CaCO₃ with realgar, pararealgar and pyrite
streak: unknown
lustres: [dull, waxy, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.4
specific_gravity_max: 2.8
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: avoid
toxicity_rating: toxic
toxicity_note: >-
  Its bright bands contain arsenic. Do not wear it against skin or cut it, wash after handling, and
  keep it from children and pets.
properties: >-
  Like its namesake, it is supposed to stand for cheerful industry and attempting the improbable.
care_tips: >-
  Light breaks down the orange pigment, so show it in a dim, closed cabinet and leave any resin coat
  intact.
origins: [Indonesia]
ethical_notes: ""
ethical_sources: []
treatments: [Usually stabilised or coated with resin]
imitations: []
similar_crystals:
  - slug: yellow-jasper
    distinction: >-
      Yellow jasper is a duller mustard, without vivid orange and black stripes.
  - slug: mookaite
    distinction: Mookaite is hard and glossy, mixing ochre with burgundy instead of black.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#F5BE16", "#2A2724"]
