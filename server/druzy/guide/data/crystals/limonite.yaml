name: Limonite
aliases: [Yellow ochre, Brown iron ore, Bog iron]
summary: Natural rust
description: >-
  This is the field name for earthy mixtures of iron oxides, mostly goethite. It gave cave painters
  their yellow ochre, and it often replaces pyrite while keeping the perfect cube.
colours: [brown, yellow, orange]
chakra_tags: [root]
intention_tags: [grounding]
zodiac_signs: [virgo]
hardness_min: 1
hardness_max: 5.5
composition: FeO(OH)·nH₂O
streak: brown
lustres: [dull]
transparencies: [opaque]
specific_gravity_min: 2.7
specific_gravity_max: 4.3
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: unknown
toxicity_note: ""
properties: >-
  Ochre has marked bodies and graves since prehistory, and today's lore reads it as a tie to the
  land.
care_tips: >-
  Powdery pieces stain, so sit yours in a tray. Wash your hands too, since lumps from metal mines
  can carry lead or arsenic.
origins: [United States, France, Australia, Spain, Mexico]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: goethite
    distinction: >-
      Pure goethite shows fibres or glossy black bubbles, where limonite is shapeless and earthy.
  - slug: hematite
    distinction: >-
      Rub it on unglazed tile: hematite marks red, limonite yellowish brown.
artwork:
  shape: botryoidal
  pattern: cloudy
  colours: ["#B97A24", "#5E3A1A"]
