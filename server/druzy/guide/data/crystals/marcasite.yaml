name: Marcasite
aliases: [White iron pyrites, Cockscomb pyrites, Spear pyrites]
summary: Pyrite's paler, unstable twin
description: >-
  It has pyrite's chemistry in a different structure, and grows as pale brassy spearheads and
  cockscombs. The marcasite of vintage jewellery is actually pyrite, as the real thing would
  crumble.
colours: [gold, silver, grey]
chakra_tags: [solar_plexus]
intention_tags: [confidence]
zodiac_signs: [leo]
hardness_min: 6
hardness_max: 6.5
composition: FeS₂
streak: black
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 4.85
specific_gravity_max: 4.92
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Decaying pieces form sulfuric acid and irritant salts. Avoid touching any white powder, and wash
  your hands afterwards.
properties: >-
  Its lore is tangled with pyrite's, since one name long served for both, and it is likewise linked
  with resolve.
care_tips: >-
  Keep it bone dry, with silica gel and apart from other specimens. A sulfurous smell or a scorched
  label means decay has begun.
origins: [France, Czechia, United States, United Kingdom]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: pyrite
    distinction: >-
      Pyrite is yellower and forms cubes; marcasite is tin-pale with a greenish cast and forms
      blades or crests.
  - slug: arsenopyrite
    distinction: >-
      Arsenopyrite is silver-white and heavier, with grooved, diamond-shaped crystals.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#CFC99A", "#77755A"]
