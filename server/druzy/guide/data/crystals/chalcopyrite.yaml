name: Chalcopyrite
aliases: [Copper pyrites, Yellow copper ore]
summary: Copper iron sulfide
description: >-
  Most of the world's copper starts as this brassy mineral, a richer yellow than pyrite and much
  softer. It tarnishes to soft rainbows by itself, and to neon ones with help from a chemical bath.
colours: [gold, yellow, multicolour]
chakra_tags: [solar_plexus]
intention_tags: [abundance, creativity]
zodiac_signs: [capricorn]
hardness_min: 3.5
hardness_max: 4
composition: CuFeS₂
streak: black
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 4.1
specific_gravity_max: 4.3
crystal_system: tetragonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It sheds copper-bearing grit and gives off sulfur fumes if heated. Clean your hands after handling
  rough lumps.
properties: >-
  Besides its name as a prosperity charm, shop lore credits it with helping lost things turn up.
care_tips: >-
  Bathrooms and kitchens are too humid for it. If pieces in a box start to smell sharp, air them and
  add a desiccant.
origins: [Peru, Mexico, China, Bulgaria, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Chemically tarnished and sold as peacock ore]
imitations: []
similar_crystals:
  - slug: pyrite
    distinction: Pyrite is paler and too hard for a knife to scratch.
  - slug: gold
    distinction: Gold dents under a pin, while chalcopyrite crumbles to greenish-black powder.
  - slug: bornite
    distinction: Under the tarnish, bornite is pinkish brown instead of yellow.
artwork:
  shape: cluster
  pattern: speckled
  colours: ["#D4A92C", "#5A63B5"]
