name: Albite
aliases: [Cleavelandite, Pericline, Peristerite]
summary: Sodium feldspar
description: >-
  The snowy bed on which many a fine tourmaline or aquamarine sits. Named from the Latin for white,
  it grows in pegmatites as blocks or as the thin, ruffled plates called cleavelandite.
colours: [white, colourless, grey, blue]
chakra_tags: [crown, third_eye]
intention_tags: [clarity]
zodiac_signs: [aquarius]
hardness_min: 6
hardness_max: 6.5
composition: NaAlSi₃O₈
streak: white
lustres: [vitreous, pearly]
transparencies: [transparent, translucent]
specific_gravity_min: 2.6
specific_gravity_max: 2.65
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  In crystal circles it is said to favour orderly thinking and a willingness to face the unfamiliar.
care_tips: >-
  Flush dust from between the plates with a gentle stream of water, as cloths snag and break the
  edges.
origins: [Brazil, Pakistan, Afghanistan, United States, Austria]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: orthoclase
    distinction: >-
      Tilt a broken face to the light: albite shows hair-fine parallel lines and orthoclase does
      not.
  - slug: barite
    distinction: White barite blades are far heavier and a steel pin scratches them.
artwork:
  shape: blade
  pattern: plain
  colours: ["#F4F3EE", "#C9D6DE"]
