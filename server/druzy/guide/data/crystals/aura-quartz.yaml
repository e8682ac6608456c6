name: Aura quartz
aliases:
  - Angel aura quartz
  - Aqua aura quartz
  - Titanium quartz
  - Rainbow aura quartz
  - Flame aura quartz
  - Angel aura
  - Aqua aura
  - Opal aura quartz
  - Rose aura quartz
  - Sunshine aura quartz
  - Titanium aura quartz
summary: Metal-coated quartz
description: >-
  Real quartz goes into a vacuum chamber and comes out with a film of gold, titanium or other metal
  vapour bonded to it. The rainbow is made the way a soap bubble's is, and is just as thin.
colours: [multicolour, blue, white, pink]
chakra_tags: [crown, throat]
intention_tags: [joy, communication, creativity]
zodiac_signs: [aquarius, leo]
hardness_min: 7
hardness_max: 7
composition: SiO₂ with a metal or metal oxide coating
streak: white
lustres: [vitreous, metallic]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 2.65
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Enthusiasts give each finish its own meaning, with pearly angel aura for serenity and aqua for
  self-expression.
care_tips: >-
  Fingerprints mute the shimmer and lift off with a lens cloth. Abrasive polish rubs the coating
  away for good.
origins: [United States, China, Brazil]
ethical_notes: ""
ethical_sources: []
treatments: ["Always coated, so the colour is never natural"]
imitations: ["Coated glass, with bubbles or moulded edges"]
similar_crystals:
  - slug: clear-quartz
    distinction: >-
      Natural rainbows sit inside quartz along cracks; aura colour covers the outer faces.
  - slug: bismuth
    distinction: Bismuth forms square, stepped crystals and is several times heavier.
  - slug: silicon-carbide
    distinction: Silicon carbide is a black mass of thin, sharp plates with no six-sided points.
artwork:
  shape: cluster
  pattern: cloudy
  colours: ["#8FD6F2", "#F0A9E0"]
