name: Peridot
aliases: [Chrysolite, Evening emerald, Gem olivine]
summary: Lime-green gem olivine
description: >-
  It comes only in green, because the iron that colours it is part of its recipe. Most rides up from
  the mantle in lava, and the ancients mined it on a barren island in the Red Sea.
colours: [green, yellow]
chakra_tags: [heart, solar_plexus]
intention_tags: [abundance, joy, confidence]
zodiac_signs: [leo, virgo]
hardness_min: 6.5
hardness_max: 7
composition: (Mg,Fe)₂SiO₄
streak: white
lustres: [vitreous, greasy]
transparencies: [transparent, translucent]
specific_gravity_min: 3.27
specific_gravity_max: 3.37
crystal_system: orthorhombic
magnetism: none
variety_of: Olivine
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Medieval writers advised setting it in gold against the terrors of the night; now it is August's
  birthstone and a charm against envy.
care_tips: >-
  Acids etch it, even sweat over time, so rinse jewellery after a hot day. Sudden changes of
  temperature can crack it.
origins: [United States, China, Pakistan, Myanmar, Egypt]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Green glass or synthetic spinel, neither of which shows doubled back facets"]
similar_crystals:
  - slug: green-tourmaline
    distinction: >-
      Tourmaline darkens markedly as you turn it, while peridot stays much the same green.
  - slug: chrome-diopside
    distinction: >-
      Chrome diopside is a deeper forest green with less yellow.
  - slug: moldavite
    distinction: >-
      Moldavite is duller and lighter, with bubbles inside.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#A9CF38", "#6C981F"]
