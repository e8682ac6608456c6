name: Olivine
aliases: [Forsterite]
summary: Green mineral of the mantle
description: >-
  Earth's upper mantle is mostly made of it, and volcanoes bring up sugary green lumps as proof. At
  Papakōlea in Hawaii, its grains have turned a whole beach green.
colours: [green, yellow, brown]
chakra_tags: [heart, solar_plexus]
intention_tags: [abundance, joy]
zodiac_signs: [leo, virgo]
hardness_min: 6.5
hardness_max: 7
composition: (Mg,Fe)₂SiO₄
streak: white
lustres: [vitreous, greasy]
transparencies: [translucent, transparent]
specific_gravity_min: 3.22
specific_gravity_max: 4.39
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A popular Hawaiian tale calls the grains the tears of Pele, goddess of volcanoes.
care_tips: >-
  Granular nodules rub away like damp sugar, so keep yours in a dish and do not scrub it.
origins: [United States, Norway, Spain, Pakistan, China]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: peridot
    distinction: >-
      Peridot is simply olivine that is clear and large enough to cut.
  - slug: epidote
    distinction: >-
      Epidote forms long, grooved crystals instead of rounded glassy grains.
artwork:
  shape: cluster
  pattern: speckled
  colours: ["#8FA83A", "#44521F"]
