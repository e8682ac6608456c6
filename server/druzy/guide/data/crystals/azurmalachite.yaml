name: Azurmalachite
aliases: [Azurite-malachite, Azure-malachite]
summary: Azurite intergrown with malachite
description: >-
  Blue azurite and green malachite grow together here, often caught halfway through the change from
  one to the other. A polished sphere looks uncannily like the Earth seen from orbit.
colours: [blue, green]
chakra_tags: [third_eye, heart]
intention_tags: [intuition, change]
zodiac_signs: [sagittarius, capricorn]
hardness_min: 3.5
hardness_max: 4
composition: Cu₃(CO₃)₂(OH)₂ with Cu₂CO₃(OH)₂
streak: blue
lustres: [vitreous, silky, dull]
transparencies: [opaque]
specific_gravity_min: 3.6
specific_gravity_max: 4
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: caution
toxicity_note: >-
  Both of its minerals are copper carbonates, harmful as dust. Rinse your hands after holding
  unpolished pieces.
properties: >-
  Its two colours are taken to stand for head and heart coming to an agreement.
care_tips: >-
  Wipe jewellery with a dry cloth after wearing, because perspiration etches both colours.
origins: [United States, Peru, Morocco, China, DR Congo]
ethical_notes: ""
ethical_sources: []
treatments: [Often impregnated with resin]
imitations: [Compressed blocks of fragments and plastic, Dyed jasper or magnesite]
similar_crystals:
  - slug: chrysocolla
    distinction: Chrysocolla is turquoise instead of royal blue, and lighter in the hand.
  - slug: k2-stone
    distinction: K2 stone has round blue spots on white granite, with little or no green.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#2149BD", "#1F9A62"]
