name: Caribbean calcite
aliases: [Caribbean blue calcite]
summary: Blue calcite with aragonite
description: >-
  Sea-blue calcite meets sandy brown and white aragonite, like a shoreline seen from the air. The
  name is pure marketing: it comes from Pakistan, and first reached shops around 2019.
colours: [blue, white, brown]
chakra_tags: [throat, third_eye]
intention_tags: [calm, intuition, sleep]
zodiac_signs: [cancer, pisces]
hardness_min: 3
hardness_max: 4
composition: CaCO₃, as calcite and aragonite
streak: white
lustres: [vitreous, waxy]
transparencies: [translucent, opaque]
specific_gravity_min: 2.71
specific_gravity_max: 2.9
crystal_system: mixed
magnetism: none
variety_of: Calcite
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its lore is as young as its name, and centres on holiday calm and vivid dreams.
care_tips: >-
  Towers tend to break where the crumbly brown layers cross them. Blow dust out of the cavities
  instead of poking it.
origins: [Pakistan]
ethical_notes: ""
ethical_sources: []
treatments: [Cavities and cracks strengthened with resin]
imitations: []
similar_crystals:
  - slug: larimar
    distinction: Larimar is harder, with a white net pattern and no tan crystal pockets.
  - slug: amazonite
    distinction: Amazonite is greener and resists a steel pin.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#97D9DC", "#DCC3A0"]
