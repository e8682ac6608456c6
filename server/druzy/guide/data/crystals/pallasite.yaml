name: Pallasite
aliases: [Pallasite meteorite, Stony-iron meteorite, Sericho meteorite]
summary: Meteorite set with olivine
description: >-
  Sliced thin and held to the light, it is a stained-glass window of golden olivine in bright metal.
  It is wreckage from an infant planet, and only a few meteorites in a thousand are of this kind.
colours: [silver, yellow, green, brown]
chakra_tags: [crown, solar_plexus]
intention_tags: [intuition, change]
zodiac_signs: []
hardness_min: 4
hardness_max: 7
composition: Olivine crystals in iron-nickel alloy
streak: grey
lustres: [metallic, vitreous]
transparencies: [opaque, translucent]
specific_gravity_min: 4.3
specific_gravity_max: 5.5
crystal_system: mixed
magnetism: strong
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  People with a nickel allergy may react to the bare metal, so do not wear it next to the skin.
properties: >-
  As a marriage of metal and gem from beyond Earth, it is taken to stand for a sense of perspective.
care_tips: >-
  Rust can prise the crystals right out of a slice. Hold it by the edges in gloves and keep it
  sealed with fresh silica gel.
origins: [Kenya, Russia, Argentina, Chile, China]
ethical_notes: ""
ethical_sources: []
treatments: [Coated in epoxy against rust, Metal etched to show its pattern]
imitations: [Steel plate with holes filled with tinted resin]
similar_crystals:
  - slug: meteorite
    distinction: >-
      Iron meteorites have no olivine windows, and stony ones show only specks of metal.
artwork:
  shape: slice
  pattern: speckled
  colours: ["#B5B8BD", "#C8911F"]
