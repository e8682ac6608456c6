name: Kaolinite
aliases: [Kaolin, China clay]
summary: White clay mineral
description: >-
  When feldspar rots in warm, wet ground, this soft white clay is what is left. It takes its name
  from Gaoling, the Chinese hill that supplied the porcelain kilns of Jingdezhen.
colours: [white, grey, yellow]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2
hardness_max: 2.5
composition: Al₂Si₂O₅(OH)₄
streak: white
lustres: [dull, pearly]
transparencies: [opaque]
specific_gravity_min: 2.16
specific_gravity_max: 2.68
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  In much of West and Central Africa, white clay is painted on faces and masks as a sign of the
  spirit world.
care_tips: >-
  Water turns it back into mud, and it chalks everything nearby. Leave it in a tray of its own.
origins: [China, United Kingdom, United States, Brazil, Czechia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: talc
    distinction: Talc feels soapy; kaolinite is dry and smells earthy when breathed on.
  - slug: magnesite
    distinction: Magnesite is harder and does not soften when wet.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#F4F0E7", "#D9CFBD"]
