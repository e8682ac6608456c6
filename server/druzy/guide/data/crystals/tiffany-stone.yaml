name: Tiffany stone
aliases: [Opalised fluorite, Opalized fluorite, Ice cream opal]
summary: Purple fluorite and opal rock
description: >-
  Crackled nodules of purple fluorite, creamy opal and chalcedony from volcanic ash at Spor
  Mountain, Utah. The deposit is mined for beryllium, so most of it goes to the crusher.
colours: [purple, white, pink, black]
chakra_tags: [third_eye, crown]
intention_tags: [intuition, change, communication]
zodiac_signs: [libra, pisces]
hardness_min: 4
hardness_max: 6.5
composition: Fluorite, opal and chalcedony with a little bertrandite
streak: white
lustres: [waxy, vitreous, dull]
transparencies: [opaque, translucent]
specific_gravity_min: 2.2
specific_gravity_max: 3
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: caution
toxicity_note: >-
  It holds some beryllium, whose dust can cause serious lung disease. Polished stones can be
  handled, but never cut or sand it at home.
properties: >-
  Its lore is only decades old and casts it as a stone for persevering through a change of
  direction.
care_tips: >-
  Hard and soft zones meet along natural cracks, so shield it from knocks, hot sun and vibration.
origins: [United States]
ethical_notes: ""
ethical_sources: []
treatments: [Stabilised or backed with resin]
imitations: []
similar_crystals:
  - slug: charoite
    distinction: Charoite shimmers with fibres and has no creamy, crackled patches.
  - slug: sugilite
    distinction: Sugilite is a darker, more solid purple with little white.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#8E5FB8", "#F3E8DE"]
