name: Atlantisite
aliases: [Stichtite in serpentine, Tasmanian stichtite]
summary: Serpentine with purple stichtite
description: >-
  Lime-green serpentine blotched with lilac stichtite, which grew at the expense of chromite grains
  in the rock. The trade name belongs to stone from Stichtite Hill, near Dundas in western Tasmania.
colours: [green, purple]
chakra_tags: [heart, crown]
intention_tags: [love, calm]
zodiac_signs: [virgo]
hardness_min: 1.5
hardness_max: 4
composition: Serpentine, Mg₃Si₂O₅(OH)₄, with stichtite
streak: white
lustres: [waxy, greasy]
transparencies: [opaque]
specific_gravity_min: 2.2
specific_gravity_max: 2.6
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Serpentine rock can carry asbestos veins. Polished pieces are fine to hold, but do not drill or
  sand them.
properties: >-
  Named to evoke lost Atlantis, it is said to encourage thinking before speaking and making up
  afterwards.
care_tips: >-
  The purple patches are soft enough for a fingernail to dent, so give it a pouch of its own.
origins: [Australia]
ethical_notes: ""
ethical_sources: []
treatments: [Waxed or resin-sealed for an even polish]
imitations: []
similar_crystals:
  - slug: ruby-in-zoisite
    distinction: >-
      Ruby in zoisite is hard and grainy with crimson spots; atlantisite is waxy with soft lilac
      ones.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#9DB83F", "#8E4FA3"]
