name: Gold
aliases: [Native gold, Gold nugget]
summary: Native precious metal
description: >-
  It threads through white quartz as leaves and wires, then weathers out into rivers as flakes and
  nuggets. It never tarnishes, and a single gram can be beaten into a sheet about a metre square.
colours: [gold, yellow]
chakra_tags: [solar_plexus, crown]
intention_tags: [abundance, confidence]
zodiac_signs: [leo]
hardness_min: 2.5
hardness_max: 3
composition: Au
streak: yellow
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 15.5
specific_gravity_max: 19.3
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  To the Egyptians it was the flesh of the gods, and to the Incas the sweat of the sun.
care_tips: >-
  Never polish a natural specimen, whose shape is worth more than its metal. Wires and leaves bend
  at the lightest touch.
origins: [Australia, United States, South Africa, Canada, Russia]
ethical_notes: ""
ethical_sources: []
treatments: [Surrounding quartz etched away with acid]
imitations: [Cast or plated nuggets, Gold leaf glued on quartz]
similar_crystals:
  - slug: pyrite
    distinction: Pyrite shatters and streaks greenish black; gold dents and streaks yellow.
  - slug: chalcopyrite
    distinction: Chalcopyrite tarnishes and crumbles under a pin instead of taking a groove.
artwork:
  shape: botryoidal
  pattern: plain
  colours: ["#E6B422", "#FBE38A"]
