name: Septarian
aliases: [Septarian nodule, Septaria, Septarian concretion, Dragon stone, Dragon egg]
summary: Cracked mudstone filled with calcite
description: >-
  A ball of sea-floor mud hardened, cracked from the inside and was mended by minerals. Slices show
  yellow calcite edged with brown, branching through grey limestone.
colours: [yellow, brown, grey]
chakra_tags: [root, solar_plexus]
intention_tags: [grounding, communication]
zodiac_signs: [taurus]
hardness_min: 3
hardness_max: 4
composition: Calcite and aragonite in clay-rich limestone
streak: white
lustres: [vitreous, dull, waxy]
transparencies: [opaque, translucent]
specific_gravity_min: 2.6
specific_gravity_max: 2.8
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Nervous speakers sometimes pocket a piece, following a recent belief that it helps to hold an
  audience.
care_tips: >-
  The grey part is porous and the yellow part etches, so never use a slice as a coaster for wine or
  juice.
origins: [Madagascar, United States, Morocco]
ethical_notes: ""
ethical_sources: []
treatments: [Waxed or lacquered, Gaps filled with resin]
imitations: []
similar_crystals:
  - slug: thunderegg
    distinction: A thunderegg has a hard agate centre that steel cannot scratch.
  - slug: bumblebee-jasper
    distinction: Bumblebee jasper has wavy, opaque yellow stripes instead of angular, glassy cracks.
artwork:
  shape: slice
  pattern: veined
  colours: ["#8A8478", "#E8B93C"]
