name: Pyrope
aliases: [Pyrope garnet, Bohemian garnet, Anthill garnet, Cape ruby]
summary: Blood-red magnesium garnet
description: >-
  This is the fiery garnet packed into Victorian brooches from Bohemia. It forms in the mantle,
  guides prospectors to diamonds and, in Arizona, is carried to the surface by ants.
colours: [red, purple]
chakra_tags: [root, heart]
intention_tags: [energy, love, confidence]
zodiac_signs: [capricorn, aquarius]
hardness_min: 7
hardness_max: 7.5
composition: Mg₃Al₂(SiO₄)₃
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.58
specific_gravity_max: 3.84
crystal_system: cubic
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Czech patriots wore it as a national emblem in the 1800s, and Bohemian lore says that it brings
  good cheer.
care_tips: >-
  Antique pieces may be foil-backed or glued, and water spoils them though the gem is unharmed. Use
  a dry brush on those.
origins: [Czechia, South Africa, United States, Tanzania]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Red glass, with rounded facet edges", Glass topped with a sliver of garnet]
similar_crystals:
  - slug: almandine
    distinction: >-
      Almandine is heavier, more brownish or purplish, and far more likely to show crystal faces.
  - slug: ruby
    distinction: >-
      Ruby usually fluoresces under UV, while pyrope stays dark.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#A3111F", "#500812"]
