name: Petrified wood
aliases: [Fossil wood, Fossilised wood, Agatised wood, Silicified wood, Rainbow wood, Agatized wood]
summary: Wood turned to silica
description: >-
  Buried in volcanic ash before it could rot, a tree soaked up silica until it was stone, often with
  every ring and cell intact. Arizona's rainbow logs are over 200 million years old.
colours: [brown, red, grey, multicolour]
chakra_tags: [root]
intention_tags: [grounding, calm, change]
zodiac_signs: [leo, virgo]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [waxy, vitreous, dull]
transparencies: [opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.91
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Patience and ancestry are its traditional meanings, so people keep it while tracing their roots or
  waiting out slow change.
care_tips: >-
  Slabs are heavy and break along old cracks, so support the whole width and put felt underneath.
origins: [Madagascar, United States, Indonesia, Argentina]
ethical_notes: ""
ethical_sources: []
treatments: [Cracks in slabs filled with resin]
imitations: []
similar_crystals:
  - slug: picture-jasper
    distinction: >-
      Picture jasper has wavy layers but no pores, rays or bark under a lens.
  - slug: stromatolite
    distinction: >-
      Stromatolite layers are crinkled domes rather than rings round a centre.
  - slug: agate
    distinction: >-
      Agate's bands are translucent and follow the outline of a cavity.
artwork:
  shape: slice
  pattern: striped
  colours: ["#8A5232", "#DDB27C"]
