name: Blue goldstone
aliases: [Blue sandstone, Blue aventurine glass]
summary: Man-made glitter glass
description: >-
  A midnight-blue glass, cooled so that tiny metallic crystals form all through it like a night sky.
  Shops often call it blue sandstone, but it comes from a furnace, not a quarry.
colours: [blue, purple, black]
chakra_tags: [throat, third_eye]
intention_tags: [confidence, abundance]
zodiac_signs: [sagittarius]
hardness_min: 5.5
hardness_max: 6
composition: Glass with cobalt or chromium additives
streak: white
lustres: [vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.5
specific_gravity_max: 2.8
crystal_system: amorphous
magnetism: none
variety_of: ""
is_man_made: true
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its starry look has made it a wishing stone, popular as a mascot for auditions and interviews.
care_tips: >-
  The sparkle runs right through and cannot wear off, but beads chip if they clatter against a sink.
origins: [China, Italy]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: blue-aventurine
    distinction: Blue aventurine is paler and grainy, with only a faint, uneven glint.
  - slug: lapis-lazuli
    distinction: Lapis has irregular brassy flecks, not a uniform silver-blue twinkle.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#151B4D", "#A9BCF5"]
