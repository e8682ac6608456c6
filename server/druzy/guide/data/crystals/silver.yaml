name: Silver
aliases: [Native silver, Wire silver]
summary: Native precious metal
description: >-
  In the ground it twists into wires, ferns and sheets, usually hidden under black tarnish. The
  mines of Kongsberg in Norway produced curls as thick as rope.
colours: [silver, grey, black]
chakra_tags: [third_eye]
intention_tags: [intuition, protection]
zodiac_signs: [cancer]
hardness_min: 2.5
hardness_max: 3
composition: Ag
streak: grey
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 10.1
specific_gravity_max: 11.1
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Alchemists assigned it to the moon, and European folk tales trust it against witches and
  werewolves.
care_tips: >-
  Resist polishing a specimen, since collectors value the patina. Rubber bands and wool nearby will
  speed up tarnish.
origins: [Mexico, Norway, Morocco, Canada, Peru]
ethical_notes: ""
ethical_sources: []
treatments: [Chemically brightened, Etched out of calcite with acid]
imitations:
  - Wires grown artificially by heating acanthite
  - Sparkling crystals grown by electrolysis
similar_crystals:
  - slug: acanthite
    distinction: Acanthite is dark all the way through, while a nick in silver shines white.
  - slug: platinum
    distinction: Platinum comes as heavier, rounded nuggets that never tarnish.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#D5D8DC", "#7D838C"]
