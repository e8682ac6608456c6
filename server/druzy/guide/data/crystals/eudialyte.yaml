name: Eudialyte
aliases: [Eudialite, Almandine spar]
summary: Red zirconium silicate
description: >-
  Raspberry-red grains of it sit among black aegirine and pale nepheline in rare alkaline rocks. Its
  name means well dissolved, since acid breaks it down so readily.
colours: [red, pink, brown, black]
chakra_tags: [heart, root]
intention_tags: [love, energy]
zodiac_signs: [virgo, aries]
hardness_min: 5
hardness_max: 6
composition: Na₁₅Ca₆Fe₃Zr₃Si(Si₂₅O₇₃)(O,OH,H₂O)₃(Cl,OH)₂
streak: white
lustres: [vitreous, greasy]
transparencies: [translucent, opaque]
specific_gravity_min: 2.74
specific_gravity_max: 3.1
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Some pieces are mildly radioactive from traces of uranium and thorium. Avoid the dust and do not
  wear it all day.
properties: >-
  A legend of the Kola Peninsula says the red drops are the blood of Sámi warriors, spilt on the
  tundra.
care_tips: >-
  Even kitchen acids will etch the red grains. Use nothing stronger than a damp cloth, and keep it
  on a shelf rather than by the bed.
origins: [Russia, Canada, Greenland, Sweden]
ethical_notes: ""
ethical_sources: []
treatments: [Sometimes stabilised with resin]
imitations: []
similar_crystals:
  - slug: garnet
    distinction: Garnet is harder, heavier and sits in its rock as rounded, many-faced crystals.
  - slug: rhodonite
    distinction: Rhodonite is a flatter rose pink with thin black veins rather than coarse grains.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#A81F4B", "#2A2A2C"]
