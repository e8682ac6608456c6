name: Orthoceras
aliases: [Orthoceras fossil, Orthocone, Orthoceras limestone]
summary: Straight-shelled fossil in limestone
description: >-
  These pale, chambered cones were the shells of squid relatives that swam some 400 million years
  ago. Shops use the name loosely for several kinds found in Morocco's black limestone.
colours: [black, grey, white]
chakra_tags: [root]
intention_tags: [grounding, change]
zodiac_signs: []
hardness_min: 3
hardness_max: 4
composition: Calcite (CaCO₃) fossil in limestone
streak: white
lustres: [dull, vitreous, waxy]
transparencies: [opaque]
specific_gravity_min: 2.6
specific_gravity_max: 2.75
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  People who work with fossils as talismans use it to take the long view of present troubles.
care_tips: >-
  Think of it as a marble tabletop and keep kitchen sprays off it. Solvents may lift any black wax.
origins: [Morocco, Sweden, Estonia]
ethical_notes: ""
ethical_sources: []
treatments: [Background darkened with wax or paint, Gaps filled with resin]
imitations: [Plaques assembled from separate fossils and cement]
similar_crystals:
  - slug: ammonite
    distinction: >-
      An ammonite has the same sort of chambers wound into a spiral.
  - slug: turritella-agate
    distinction: >-
      Turritella agate holds small twisted snail shells and is too hard for a knife.
artwork:
  shape: blade
  pattern: striped
  colours: ["#222325", "#D2CFC7"]
