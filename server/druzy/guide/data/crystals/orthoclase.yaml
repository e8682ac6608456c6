name: Orthoclase
aliases: [Golden orthoclase, Yellow orthoclase, Noble orthoclase]
summary: Potassium feldspar
description: >-
  The pink in many granites, it defines 6 on the Mohs scale and is named for breaking at a right
  angle. Crystals often interlock as twins, and Madagascar yields a clear yellow kind.
colours: [pink, white, yellow, colourless]
chakra_tags: [solar_plexus]
intention_tags: [confidence]
zodiac_signs: [cancer]
hardness_min: 6
hardness_max: 6
composition: KAlSi₃O₈
streak: white
lustres: [vitreous, pearly]
transparencies: [opaque, translucent, transparent]
specific_gravity_min: 2.55
specific_gravity_max: 2.63
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The golden gem form is linked in recent lore with optimism and with working well alongside others.
care_tips: >-
  Opaque crystals put up with almost anything, but clear ones cleave, so pad them in storage.
origins: [Madagascar, Czechia, Italy, United States, Spain]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: microcline
    distinction: >-
      A blue-green feldspar is nearly always microcline; cream and pink ones need a microscope.
  - slug: calcite
    distinction: >-
      Calcite is far softer and cleaves on the slant.
artwork:
  shape: column
  pattern: plain
  colours: ["#E8B79C", "#F5E4D3"]
