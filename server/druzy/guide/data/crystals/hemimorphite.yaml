name: Hemimorphite
aliases: [Electric calamine, Blue hemimorphite]
summary: Hydrated zinc silicate
description: >-
  It leads a double life, as bubbly swimming-pool-blue crusts and as fans of clear blades. The two
  ends of each crystal are different shapes, which is what the name records.
colours: [blue, white, colourless, green]
chakra_tags: [throat, heart]
intention_tags: [communication, joy]
zodiac_signs: [libra]
hardness_min: 4.5
hardness_max: 5
composition: Zn₄Si₂O₇(OH)₂·H₂O
streak: white
lustres: [vitreous, silky]
transparencies: [translucent, transparent]
specific_gravity_min: 3.4
specific_gravity_max: 3.52
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  This zinc ore often grows among lead and arsenic minerals, so wash your hands after handling rough
  pieces.
properties: >-
  It is associated with empathy, and with remembering that a quarrel looks different from its other
  end.
care_tips: >-
  Rinse blue crusts quickly and let them air dry. The clear fans stand on crumbly ironstone and are
  better kept under a cover.
origins: [China, Mexico, DR Congo, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Some intensely blue Mexican crystals are dyed]
imitations: [Dyed calcite or quartzite beads]
similar_crystals:
  - slug: smithsonite
    distinction: Smithsonite is distinctly heavier and has a more pearly glow.
  - slug: blue-aragonite
    distinction: Blue aragonite is lighter and fizzes under a drop of acid.
  - slug: larimar
    distinction: Larimar is opaque, with a white net like sunlight on water.
artwork:
  shape: botryoidal
  pattern: cloudy
  colours: ["#3FBDE3", "#BDEDF7"]
