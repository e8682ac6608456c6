name: Kutnohorite
aliases: [Kutnahorite]
summary: Calcium manganese carbonate
description: >-
  Dolomite's manganese cousin takes its name from the Czech silver town of Kutná Hora. The loveliest
  pieces come from the Kalahari, as pink sheaves like tiny cauliflowers.
colours: [pink, white, brown]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 3.5
hardness_max: 4
composition: CaMn(CO₃)₂
streak: white
lustres: [vitreous, silky, dull]
transparencies: [translucent, opaque]
specific_gravity_min: 3.1
specific_gravity_max: 3.15
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Its dust contains manganese, so avoid grinding it and wash your hands after handling crumbly
  pieces.
properties: >-
  It has no old lore; collectors seek it out as one of the gentler colours of the Kalahari manganese
  mines.
care_tips: >-
  Puff dust out of the sheaves with an air blower, as a brush will snap their tips.
origins: [South Africa, Czechia, Italy, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: rhodochrosite
    distinction: >-
      Rhodochrosite is usually a stronger raspberry pink and is heavier for its size.
  - slug: mangano-calcite
    distinction: >-
      Mangano calcite fizzes briskly in dilute acid, while kutnohorite reacts slowly.
artwork:
  shape: botryoidal
  pattern: cloudy
  colours: ["#F2BFC4", "#FBE9E4"]
