name: Herkimer diamond
aliases: [Herkimer quartz, Herkimer, Little Falls diamond, Middleville diamond]
summary: Double-pointed clear quartz
description: >-
  These stubby, brilliant crystals come out of the rock looking already cut, with a point at each
  end. They grew loose in pockets of 500-million-year-old dolostone in upstate New York.
colours: [colourless, brown]
chakra_tags: [crown, third_eye]
intention_tags: [clarity, intuition, energy]
zodiac_signs: [sagittarius, aries]
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous]
transparencies: [transparent]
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
  Friends who must part sometimes keep one each, in the belief that the two crystals stay in tune.
care_tips: >-
  Single crystals wash well in lukewarm water. Clusters have usually been glued back together, so do
  not soak those.
origins: [United States]
ethical_notes: ""
ethical_sources: []
treatments: [Clusters reassembled with glue]
imitations:
  - Similar quartz from Pakistan or China
  - Quartz or glass ground to shape, with polishing marks
similar_crystals:
  - slug: diamond
    distinction: Rough diamond is greasy-looking and never has six-sided points.
  - slug: tibetan-quartz
    distinction: Tibetan quartz is longer and duller, with more black inclusions.
artwork:
  shape: point
  pattern: plain
  colours: ["#F5FAFD", "#C3D8E6"]
