name: Blue topaz
aliases: [London blue topaz, Swiss blue topaz, Sky blue topaz]
summary: Topaz, usually irradiated blue
description: >-
  Nature makes blue topaz only in pale tints. The Sky, Swiss and London blues in jewellers' windows
  begin as colourless stones, which are irradiated, heated and held until safe to sell.
colours: [blue]
chakra_tags: [throat, third_eye]
intention_tags: [communication, clarity, calm]
zodiac_signs: [sagittarius, virgo]
hardness_min: 8
hardness_max: 8
composition: Al₂SiO₄(F,OH)₂
streak: white
lustres: [vitreous]
transparencies: [transparent]
specific_gravity_min: 3.49
specific_gravity_max: 3.57
crystal_system: orthorhombic
magnetism: none
variety_of: Topaz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A December birthstone and a fourth-anniversary gift, it is thought of as the writer's gem.
care_tips: >-
  Daylight will not fade the treated blue, but one sharp knock can cleave the stone. Choose warm
  suds over steam.
origins: [Brazil, Nigeria, Sri Lanka, Russia, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Nearly always irradiated and heated, Sometimes coated with a film that scratches off]
imitations: [Blue glass, Synthetic spinel]
similar_crystals:
  - slug: aquamarine
    distinction: Aquamarine is a softer, greener blue and weighs less at the same size.
  - slug: zircon
    distinction: Blue zircon has more fire, and its back facets look doubled through a lens.
artwork:
  shape: column
  pattern: plain
  colours: ["#62C1EC", "#1C75A8"]
