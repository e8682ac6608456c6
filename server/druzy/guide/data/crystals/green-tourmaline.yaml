name: Green tourmaline
aliases: [Verdelite, Chrome tourmaline, Brazilian emerald]
summary: Green elbaite tourmaline
description: >-
  Its grooved, pencil-like crystals run from mint to deep forest, and look much darker down their
  length than from the side. Early prospectors in Brazil shipped them home as emeralds.
colours: [green]
chakra_tags: [heart]
intention_tags: [abundance, energy, creativity]
zodiac_signs: [capricorn, libra]
hardness_min: 7
hardness_max: 7.5
composition: Na(Li₁.₅Al₁.₅)Al₆(Si₆O₁₈)(BO₃)₃(OH)₄
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.02
specific_gravity_max: 3.1
crystal_system: trigonal
magnetism: none
variety_of: Tourmaline
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Plant lovers claim it as their own, believing that it favours anything which has to be grown
  slowly.
care_tips: >-
  Steam and sudden heat can burst the fine tubes of fluid inside it, so wash it in lukewarm suds.
origins: [Brazil, Afghanistan, Namibia, Nigeria, Mozambique]
ethical_notes: ""
ethical_sources: []
treatments: [Heated to lighten the colour, Fractures sometimes oiled]
imitations: ["Green glass, the same shade from every direction"]
similar_crystals:
  - slug: emerald
    distinction: Emerald is six-sided and does not darken sharply when viewed end on.
  - slug: peridot
    distinction: Peridot is a yellower, oilier green and rarely forms long crystals.
  - slug: epidote
    distinction: Epidote flips from green to brown as it turns, and is heavier.
artwork:
  shape: column
  pattern: striped
  colours: ["#1E7D4C", "#74C98B"]
