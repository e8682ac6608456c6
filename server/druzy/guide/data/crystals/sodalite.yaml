name: Sodalite
aliases: [Princess blue, Blue sodalite, Sunset sodalite]
summary: Royal blue sodium silicate
description: >-
  Denim to navy blue and marbled with white, it crystallises from magmas rich in sodium and poor in
  silica. Blocks come large enough for worktops, and some patches glow orange under ultraviolet
  light.
colours: [blue, white, grey]
chakra_tags: [throat, third_eye]
intention_tags: [communication, clarity, calm]
zodiac_signs: [sagittarius]
hardness_min: 5.5
hardness_max: 6
composition: Na₈Al₆Si₆O₂₄Cl₂
streak: white
lustres: [vitreous, greasy]
transparencies: [opaque, translucent]
specific_gravity_min: 2.27
specific_gravity_max: 2.33
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Students and writers adopt it as a stone of logic, believed to help sort a muddle of thoughts into
  an argument.
care_tips: >-
  A short rinse does no harm, but long soaks and acids roughen the white veins, which is also where
  it breaks.
origins: [Brazil, Namibia, Canada, Bolivia]
ethical_notes: ""
ethical_sources: []
treatments: [Pale pieces sometimes dyed]
imitations: ["Dyed howlite, with colour gathered in the veins"]
similar_crystals:
  - slug: lapis-lazuli
    distinction: >-
      Lapis is a brighter ultramarine, usually has pyrite flecks and leaves a blue streak.
  - slug: dumortierite
    distinction: Dumortierite is heavier and harder, with a more even, finely speckled blue.
  - slug: blue-aventurine
    distinction: Blue aventurine is paler and sugary, with a faint sparkle.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#27408F", "#E8ECF4"]
