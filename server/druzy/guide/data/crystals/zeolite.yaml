name: Zeolite
aliases: [Zeolite cluster, Clinoptilolite]
summary: Porous aluminosilicate group
description: >-
  A family of pale, lightweight minerals riddled with molecule-sized channels. The name means
  boiling stone, as they froth when heated; shop clusters usually mix several kinds with
  apophyllite.
colours: [white, pink, colourless, green]
chakra_tags: [crown, heart]
intention_tags: [calm, clarity]
zodiac_signs: []
hardness_min: 3.5
hardness_max: 5.5
composition: Hydrated aluminosilicates of sodium, calcium and potassium
streak: white
lustres: [vitreous, pearly, silky]
transparencies: [translucent, transparent, opaque]
specific_gravity_min: 2
specific_gravity_max: 2.4
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: caution
toxicity_note: >-
  Common shop clusters are low risk, but the woolly zeolite erionite causes cancer when inhaled.
  Keep any unidentified hairy or powdery piece sealed.
properties: >-
  Since industry uses them as filters, crystal lore imagines them soaking up the bad atmosphere in a
  room.
care_tips: >-
  Avoid hot windowsills, where some kinds dry out and crumble, and always lift a cluster from
  underneath.
origins: [India, Iceland, United States, Canada]
ethical_notes: ""
ethical_sources: []
treatments: [Crystals sometimes glued onto matrix]
imitations: []
similar_crystals:
  - slug: apophyllite
    distinction: >-
      Apophyllite, often sold as a zeolite, has mirror-bright square crystals with a pearly base.
  - slug: calcite
    distinction: Calcite is heavier and fizzes in acid.
artwork:
  shape: cluster
  pattern: cloudy
  colours: ["#F7F2EA", "#F0BFA4"]
