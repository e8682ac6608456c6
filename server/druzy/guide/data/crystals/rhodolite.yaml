name: Rhodolite
aliases: [Rhodolite garnet, Raspberry garnet]
summary: Raspberry-coloured garnet
description: >-
  A blend of pyrope and almandine that is lighter and more purple than either. It was named in the
  1890s in North Carolina, after the rhododendrons that flower in the same hills.
colours: [pink, purple, red]
chakra_tags: [heart, root]
intention_tags: [love, confidence]
zodiac_signs: [capricorn, leo]
hardness_min: 7
hardness_max: 7.5
composition: (Mg,Fe)₃Al₂(SiO₄)₃
streak: white
lustres: [vitreous]
transparencies: [transparent]
specific_gravity_min: 3.74
specific_gravity_max: 3.94
crystal_system: cubic
magnetism: weak
variety_of: Pyrope
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Like other garnets it is a January birthstone, customarily given as a pledge that friends will
  meet again.
care_tips: >-
  Brush behind the setting, where grime darkens the stone, and spare it the sudden heat of a steam
  cleaner.
origins: [Tanzania, Mozambique, Sri Lanka, India, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Purple-red glass, with rounded facet edges"]
similar_crystals:
  - slug: almandine
    distinction: Almandine is darker and brownish red, often near black in dim light.
  - slug: ruby
    distinction: Ruby usually fluoresces red under ultraviolet light, while rhodolite stays dark.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#B02A62", "#6E1745"]
