name: Sonora sunrise
aliases: [Sonora sunset, Sonoran sunrise, Cuprite chrysocolla]
summary: Chrysocolla with red cuprite
description: >-
  Brick-red cuprite meets blue-green chrysocolla along a black line of tenorite, like a fiery sky
  over hills. This copper ore from northern Mexico reached gem shows only in the 2000s.
colours: [green, red, blue, black]
chakra_tags: [throat, root]
intention_tags: [creativity, communication, energy]
zodiac_signs: [taurus]
hardness_min: 2.5
hardness_max: 4
composition: Chrysocolla and brochantite with cuprite (Cu₂O) and tenorite
streak: unknown
lustres: [waxy, vitreous, dull]
transparencies: [opaque]
specific_gravity_min: 2.4
specific_gravity_max: 5
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: caution
toxicity_note: >-
  Every colour in it is a copper mineral, so the dust is harmful. Keep it out of mouths and wash
  after handling unsealed slabs.
properties: >-
  Its young lore comes straight from the picture in the stone: a new day, and the nerve to make
  something of it.
care_tips: >-
  The green areas can craze in a hot, dry spot. Keep it off radiators and sunny sills, and clean it
  without liquids.
origins: [Mexico]
ethical_notes: ""
ethical_sources: []
treatments: [Often stabilised with resin]
imitations: ["Dyed composite block, with repeating fragments in resin"]
similar_crystals:
  - slug: chrysocolla
    distinction: Plain chrysocolla lacks the broad red areas and feels lighter.
  - slug: bloodstone
    distinction: Bloodstone is dark forest green with small red spots, and scratches glass.
artwork:
  shape: slice
  pattern: cloudy
  colours: ["#2FAE9B", "#D6452A"]
