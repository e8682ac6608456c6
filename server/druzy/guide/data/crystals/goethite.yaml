name: Goethite
aliases: [Needle iron ore, Iridescent goethite, Göthite]
summary: Iron oxide hydroxide
description: >-
  The stuff of rust and yellow ochre can also form glossy black bubbles, velvet crusts and rainbow
  films. It is named after the poet Goethe, who owned some 18,000 rocks and minerals.
colours: [brown, black, yellow, multicolour]
chakra_tags: [root]
intention_tags: [grounding, creativity]
zodiac_signs: [aries]
hardness_min: 5
hardness_max: 5.5
composition: FeO(OH)
streak: brown
lustres: [metallic, silky, dull]
transparencies: [opaque]
specific_gravity_min: 3.3
specific_gravity_max: 4.3
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  As one of the first paints on cave walls, it is associated with ancestors and with the urge to
  make a mark.
care_tips: >-
  Finger grease smothers the rainbow film and mats the velvet kind, so hold it from underneath.
origins: [Spain, Morocco, United States, Germany, Mexico]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: [Plain pieces sprayed with metallic paint and sold as iridescent]
similar_crystals:
  - slug: hematite
    distinction: On unglazed tile, hematite streaks red and goethite yellowish brown.
  - slug: limonite
    distinction: Limonite is an earthy mixture with no radiating fibres on a broken edge.
artwork:
  shape: botryoidal
  pattern: cloudy
  colours: ["#33271F", "#A9772F"]
