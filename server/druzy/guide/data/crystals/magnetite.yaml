name: Magnetite
aliases: [Magnetic iron ore]
summary: Magnetic black iron oxide
description: >-
  It grows as sharp black octahedra and gathers on beaches as heavy black sand. Grains of it in
  sea-floor lava recorded the flips of Earth's magnetic field and proved that continents move.
colours: [black, grey]
chakra_tags: [root]
intention_tags: [grounding, protection]
zodiac_signs: [aries, capricorn, virgo]
hardness_min: 5.5
hardness_max: 6.5
composition: Fe₃O₄
streak: black
lustres: [metallic, dull]
transparencies: [opaque]
specific_gravity_min: 5.17
specific_gravity_max: 5.18
crystal_system: cubic
magnetism: strong
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Pliny told of a shepherd, Magnes, whose shoe nails stuck to it; modern lore uses it to balance
  opposites.
care_tips: >-
  Lift clinging iron grit with sticky tape. Dry it well after a rinse to prevent brown stains.
origins: [Bolivia, Sweden, Brazil, United States, Australia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: hematite
    distinction: >-
      Hematite leaves a red-brown streak and is hardly drawn to a magnet.
  - slug: ilmenite
    distinction: >-
      Ilmenite gives only a faint tug on a magnet, and its crystals are flat plates.
  - slug: chromite
    distinction: >-
      Chromite has a brown streak and little or no magnetism.
artwork:
  shape: cubes
  pattern: plain
  colours: ["#26272B", "#5B5F66"]
