name: Dumortierite
aliases: [Dumortierite quartz, Blue denim stone]
summary: Blue aluminium borosilicate
description: >-
  Its denim-blue fibres are usually packed through quartz, making a tough, solid-looking stone; now
  and then they float as tufts in clear crystals. It fires pure white and once went into spark plug
  porcelain.
colours: [blue, purple, pink]
chakra_tags: [third_eye, throat]
intention_tags: [clarity, calm, communication]
zodiac_signs: [leo, sagittarius]
hardness_min: 7
hardness_max: 8.5
composition: Al₇BSi₃O₁₈
streak: white
lustres: [vitreous, dull, silky]
transparencies: [opaque, translucent]
specific_gravity_min: 3.2
specific_gravity_max: 3.4
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Known in the trade as the patience stone, it is a favourite desk companion for anyone with exams
  ahead.
care_tips: >-
  Few blue stones are so easy to live with. Wash it freely, but do not pocket it with softer tumbles
  that it would scuff.
origins: [Brazil, Madagascar, Mozambique, Namibia, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Dyed quartzite, with colour gathered between the grains"]
similar_crystals:
  - slug: sodalite
    distinction: Sodalite is lighter in weight, veined with white and can be scratched by quartz.
  - slug: lapis-lazuli
    distinction: Lapis is a richer ultramarine and usually glints with pyrite.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#34508F", "#8299C7"]
