name: Pyrite
aliases: [Fool's gold, Iron pyrite, Iron pyrites, Pyrites, Pyrite cube]
summary: Brassy iron sulfide
description: >-
  The mirror-faced cubes from Navajún in Spain look machined, but come out of the ground that way.
  Its name is from the Greek for fire, because it throws sparks when struck.
colours: [gold, yellow]
chakra_tags: [solar_plexus]
intention_tags: [abundance, confidence, protection, energy]
zodiac_signs: [leo, aries]
hardness_min: 6
hardness_max: 6.5
composition: FeS₂
streak: black
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 4.95
specific_gravity_max: 5.1
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Damp pieces can form an acidic crust, and some hold traces of arsenic. Wash your hands after
  handling crumbly ones.
properties: >-
  For all that it fooled prospectors, it is the favourite money charm, tucked into tills and set on
  office desks.
care_tips: >-
  Moisture dulls it and can start it crumbling, so keep it out of the bathroom and clean it with a
  dry brush.
origins: [Peru, Spain, China, Italy, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Cubes often glued back into their matrix, Acid-cleaned for shine]
imitations: ["Gold-coated quartz or slag, which is too light"]
similar_crystals:
  - slug: gold
    distinction: >-
      Gold is soft, dents without breaking and leaves a yellow streak, not a greenish-black one.
  - slug: chalcopyrite
    distinction: >-
      Chalcopyrite is a deeper yellow, often iridescent, and a knife scratches it.
  - slug: marcasite
    distinction: >-
      Marcasite is paler and grows in spearheads instead of cubes.
artwork:
  shape: cubes
  pattern: plain
  colours: ["#D9BC5C", "#8C7430"]
