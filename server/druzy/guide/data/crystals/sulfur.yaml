name: Sulfur
aliases: [Sulphur, Brimstone, Native sulfur, Native sulphur]
summary: Bright yellow native element
description: >-
  Lemon-yellow crystals that crust volcanic vents and grow in beds of altered gypsum. It conducts
  heat so poorly that the warmth of a hand can make a crystal crackle and split.
colours: [yellow]
chakra_tags: [solar_plexus]
intention_tags: [energy, protection]
zodiac_signs: [leo]
hardness_min: 1.5
hardness_max: 2.5
composition: S₈
streak: white
lustres: [resinous, greasy]
transparencies: [transparent, translucent]
specific_gravity_min: 2.05
specific_gravity_max: 2.09
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: caution
toxicity_note: >-
  It catches fire easily and burns with choking fumes, and the dust stings the eyes. Keep it from
  flames and wash your hands after touching it.
properties: >-
  Greeks and Romans burned it to purify houses, and alchemists took it for the fiery soul of matter.
care_tips: >-
  Pick it up by the matrix and keep its temperature steady. Store it away from silver, which it
  blackens.
origins: [Italy, Bolivia, Indonesia, Poland, Mexico]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: [Crystals grown from solvent on natural rock]
similar_crystals:
  - slug: orpiment
    distinction: Orpiment is heavier and more golden, with pearly cleavage flakes.
  - slug: brucite
    distinction: Yellow brucite forms waxy, rounded masses and has no whiff of matches.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#F5DF24", "#E0B60F"]
