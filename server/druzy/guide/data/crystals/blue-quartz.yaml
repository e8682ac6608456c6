name: Blue quartz
aliases: []
summary: Quartz tinted by inclusions
description: >-
  Natural quartz only ever borrows its blue. Some holds fine fibres of riebeckite or tourmaline,
  while the hazy grains in certain granites scatter light from particles too small to see.
colours: [blue, grey]
chakra_tags: [throat]
intention_tags: [calm, clarity, communication]
zodiac_signs: [libra, taurus]
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous, greasy]
transparencies: [translucent, opaque]
specific_gravity_min: 2.65
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It is said to suit tidy minds, or people who would like one, and is often kept where paperwork
  gathers.
care_tips: >-
  If the rinse water turns blue, yours has been dyed. Natural pieces may hold asbestos-like fibres,
  so never grind one dry.
origins: [Brazil, Spain, United States, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations:
  - Dyed crackle quartz
  - Synthetic cobalt-blue quartz, which is perfectly clear
  - Blue glass
similar_crystals:
  - slug: blue-chalcedony
    distinction: Blue chalcedony looks waxy on a broken edge, where quartz is glassy.
  - slug: dumortierite
    distinction: Dumortierite rock is a denser denim blue and blocks light.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#6F94C4", "#C2D2E6"]
