name: Pezzottaite
aliases: [Raspberry beryl, Raspberyl]
summary: Raspberry-pink caesium gem
description: >-
  When these raspberry tablets appeared in Madagascar in 2002 they were sold as beryl, but they held
  so much caesium that they proved a new species. Fine tubes give many a cat's eye.
colours: [pink, red]
chakra_tags: [heart]
intention_tags: [love, joy]
zodiac_signs: []
hardness_min: 8
hardness_max: 8
composition: Cs(Be₂Li)Al₂Si₆O₁₈
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.9
specific_gravity_max: 3.1
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: unknown
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Rarity is its chief appeal, as the first pocket was soon emptied, though some wear it as a token
  of wholehearted love.
care_tips: >-
  High heat drains the pink, so have it unset before any soldering. Its many inclusions make it more
  fragile than its hardness suggests.
origins: [Madagascar, Afghanistan, Myanmar]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: morganite
    distinction: >-
      Morganite is paler, peachier and a little less dense.
  - slug: red-beryl
    distinction: >-
      Red beryl is a deeper red and grows as small prisms in pale rhyolite from Utah.
artwork:
  shape: column
  pattern: plain
  colours: ["#E8588F", "#F6A3BF"]
