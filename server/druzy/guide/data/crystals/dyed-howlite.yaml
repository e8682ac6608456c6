name: Dyed howlite
aliases: [Turquenite, Turquoise howlite, Blue howlite, Turquurenite]
summary: Howlite coloured to mimic turquoise
description: >-
  Porous white howlite takes dye readily, and its grey veins pass for the web in turquoise. The
  colour seldom goes deep, and much of what is sold under this name is really dyed magnesite.
colours: [blue, green, red, purple]
chakra_tags: [throat]
intention_tags: [calm, sleep]
zodiac_signs: [gemini]
hardness_min: 3.5
hardness_max: 3.5
composition: Ca₂B₅SiO₉(OH)₅ with dye
streak: white
lustres: [dull, vitreous, waxy]
transparencies: [opaque]
specific_gravity_min: 2.53
specific_gravity_max: 2.59
crystal_system: monoclinic
magnetism: none
variety_of: Howlite
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The blue kind is tucked under pillows in the belief that it helps dreams last until morning.
care_tips: >-
  Sweat, perfume and washing all lift the dye. Test a new necklace against a damp tissue before
  wearing it with white.
origins: [United States, China]
ethical_notes: ""
ethical_sources: []
treatments: [Always dyed, Often sealed with wax or resin]
imitations: [Dyed magnesite, Pressed powder with painted veins]
similar_crystals:
  - slug: turquoise
    distinction: Turquoise is harder, blue inside a chip and leaves no colour on an acetone swab.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#35C2D1", "#4A4F55"]
