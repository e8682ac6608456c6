name: Dravite
aliases: [Brown tourmaline, Champagne tourmaline]
summary: Brown magnesium tourmaline
description: >-
  The magnesium-rich tourmaline comes in shades of tea, honey and root beer. It is named after the
  river Drava, and Western Australia yields fat crystals with a point at each end.
colours: [brown, yellow, black]
chakra_tags: [root]
intention_tags: [grounding, calm]
zodiac_signs: [aries, capricorn]
hardness_min: 7
hardness_max: 7.5
composition: NaMg₃Al₆(Si₆O₁₈)(BO₃)₃(OH)₄
streak: white
lustres: [vitreous, resinous]
transparencies: [translucent, transparent, opaque]
specific_gravity_min: 2.98
specific_gravity_max: 3.18
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Tourmaline lovers regard it as the homely one of the family, a stone for accepting yourself as you
  are.
care_tips: >-
  Wash it gently if silvery mica still clings to the faces, because scrubbing strips those flakes
  away.
origins: [Australia, Slovenia, Nepal, Tanzania, Brazil]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: smoky-quartz
    distinction: >-
      Smoky quartz is six-sided, lighter and lined across its faces rather than along them.
  - slug: black-tourmaline
    distinction: >-
      With a torch behind it, dravite glows brown at the edges while black tourmaline stays dark.
artwork:
  shape: column
  pattern: striped
  colours: ["#6B3E1E", "#B57B3C"]
