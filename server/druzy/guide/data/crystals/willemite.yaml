name: Willemite
aliases: [Troostite]
summary: Fluorescent zinc silicate
description: >-
  Drab by day, it flares brilliant green under short-wave ultraviolet, often beside red-glowing
  calcite. Such pieces made Franklin, New Jersey, famous; the name honours King Willem I of the
  Netherlands.
colours: [green, brown, white, red]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5.5
hardness_max: 5.5
composition: Zn₂SiO₄
streak: white
lustres: [vitreous, resinous]
transparencies: [translucent, opaque]
specific_gravity_min: 3.9
specific_gravity_max: 4.2
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Its dust carries zinc and manganese, and lead or arsenic minerals may share the rock. Wash your
  hands after a viewing.
properties: >-
  It is the cornerstone of most fluorescent collections, and pieces that glow on after the lamp goes
  off are favourites.
care_tips: >-
  Laundry detergent and lint glow blue and spoil the show, so avoid both. Shield eyes and skin from
  a short-wave lamp.
origins: [United States, Namibia, Zambia, Mexico, Belgium]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: hyalite
    distinction: Hyalite also glows green, but is a light, clear crust like drops of glass.
  - slug: adamite
    distinction: Adamite grows in glassy fans on rusty rock, not as grains among black franklinite.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#8DC063", "#8A4A36"]
