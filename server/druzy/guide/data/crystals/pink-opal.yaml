name: Pink opal
aliases: [Andean pink opal, Peruvian pink opal]
summary: Pastel pink common opal
description: >-
  There is no flash in this opal, only a creamy, coconut-ice pink. The Peruvian kind formed in
  ancient lake beds and is tinted by organic compounds held in fibres of clay.
colours: [pink, white]
chakra_tags: [heart]
intention_tags: [love, calm, sleep]
zodiac_signs: [libra, cancer]
hardness_min: 5.5
hardness_max: 6
composition: SiO₂·nH₂O with palygorskite
streak: white
lustres: [waxy, vitreous, dull]
transparencies: [opaque, translucent]
specific_gravity_min: 1.9
specific_gravity_max: 2.2
crystal_system: amorphous
magnetism: none
variety_of: Opal
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Modern lore makes it a comfort after heartache, customarily given by a friend.
care_tips: >-
  It is slightly porous, so take it off before applying creams, and keep it from hot windowsills.
origins: [Peru, Mexico, Australia]
ethical_notes: ""
ethical_sources: []
treatments: [Sometimes dyed or resin-impregnated]
imitations: ["Opaque pink glass, with no natural mottling"]
similar_crystals:
  - slug: mangano-calcite
    distinction: >-
      Mangano calcite is softer and heavier, and glows vivid pink under UV.
  - slug: rose-quartz
    distinction: >-
      Rose quartz lets light deep inside, while pink opal looks like china.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#F3B9BA", "#FCE9E2"]
