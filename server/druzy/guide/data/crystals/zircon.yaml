name: Zircon
aliases: [Jacinth, Hyacinth, Starlite, Blue zircon]
summary: Zirconium silicate
description: >-
  Grains from Australia's Jack Hills are 4.4 billion years old, the oldest known pieces of the
  Earth. It is a natural gem with real fire, and no relation to man-made cubic zirconia.
colours: [brown, red, blue, colourless]
chakra_tags: [root, crown]
intention_tags: [grounding, sleep, abundance]
zodiac_signs: [sagittarius]
hardness_min: 7.5
hardness_max: 7.5
composition: ZrSiO₄
streak: white
lustres: [adamantine, vitreous, greasy]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 4.6
specific_gravity_max: 4.7
crystal_system: tetragonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: caution
toxicity_note: >-
  Ordinary cut gems are fine to wear. Green stones and large rough can be mildly radioactive from
  uranium and thorium, so do not grind those or carry them daily.
properties: >-
  Medieval lapidaries promised that jacinth would bring a traveller sound sleep and a warm welcome
  at any inn.
care_tips: >-
  Facet edges chip if stones rattle together. Keep blue ones away from nail-salon lamps, which can
  turn them brownish.
origins: [Cambodia, Sri Lanka, Australia, Tanzania, Myanmar]
ethical_notes: ""
ethical_sources: []
treatments: [Blue and colourless stones are heated from brown]
imitations: []
similar_crystals:
  - slug: cubic-zirconia
    distinction: >-
      Cubic zirconia shows single back facets, while zircon's look doubled through a lens.
  - slug: blue-topaz
    distinction: Blue topaz is lighter and has much less rainbow fire.
artwork:
  shape: point
  pattern: plain
  colours: ["#9A4524", "#D9904E"]
