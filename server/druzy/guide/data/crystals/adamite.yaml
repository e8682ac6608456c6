name: Adamite
aliases: [Adamine, Cuprian adamite, Cuproadamite]
summary: Zinc arsenate
description: >-
  Glassy yellow-green fans and pinwheels sit on rusty limonite, most famously at Mexico's Ojuela
  mine. A trace of uranium makes many pieces blaze lime green under ultraviolet light.
colours: [yellow, green, colourless, purple]
chakra_tags: [solar_plexus, heart]
intention_tags: [joy, creativity]
zodiac_signs: [cancer]
hardness_min: 3.5
hardness_max: 3.5
composition: Zn₂(AsO₄)(OH)
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 4.32
specific_gravity_max: 4.48
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  An arsenic mineral whose crumbly matrix sheds grains. Wash after touching it and keep it from
  children and pets.
properties: >-
  Its sherbet colours have earned it a modern reputation as a stone of playfulness and enthusiasm.
care_tips: >-
  Mount it in a lidded box, because the ochre matrix crumbles and stains whatever it stands on.
origins: [Mexico, Greece, Namibia, Chile]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: smithsonite
    distinction: Smithsonite forms smooth, pearly mounds and lacks the vivid green ultraviolet glow.
  - slug: legrandite
    distinction: Legrandite is a deeper golden yellow and grows in long sprays of prisms.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#C9D94A", "#9A6428"]
