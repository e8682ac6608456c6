name: Marble
aliases: [White marble, Carrara marble]
summary: Recrystallised limestone
description: >-
  Heat and pressure turn limestone into this sugary rock and smear its impurities into veins. Light
  sinks a little way in before returning, which is why carved marble can look like skin.
colours: [white, grey, pink, black]
chakra_tags: [crown]
intention_tags: [calm, clarity]
zodiac_signs: [cancer]
hardness_min: 3
hardness_max: 4
composition: Rock of recrystallised calcite or dolomite
streak: white
lustres: [vitreous, dull, pearly]
transparencies: [opaque, translucent]
specific_gravity_min: 2.65
specific_gravity_max: 2.85
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Centuries of temples and monuments have made it a symbol of composure and of things meant to last.
care_tips: >-
  Wine, lemon and limescale remover etch it in seconds. Stick to plain water and a neutral soap.
origins: [Italy, Greece, Türkiye, India, China]
ethical_notes: ""
ethical_sources: []
treatments: [Sealed or waxed, Dyed to pass as jade or coral]
imitations: ["Cast resin with marble dust, which feels warmer and may show a seam"]
similar_crystals:
  - slug: quartzite
    distinction: >-
      Quartzite scratches glass and ignores acid; marble does neither.
  - slug: alabaster
    distinction: >-
      Alabaster is soft enough to mark with a fingernail.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#F3F2EF", "#8E939A"]
