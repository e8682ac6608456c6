name: Pink tourmaline
aliases: [Rubellite, Red tourmaline, Pink elbaite]
summary: Pink to red lithium tourmaline
description: >-
  Manganese colours these grooved, three-sided prisms from candyfloss to cranberry. China's Empress
  Dowager Cixi loved it so much that her court kept California's mines in business.
colours: [pink, red]
chakra_tags: [heart]
intention_tags: [love, joy, calm]
zodiac_signs: [libra, scorpio]
hardness_min: 7
hardness_max: 7.5
composition: Na(Li,Al)₃Al₆(BO₃)₃Si₆O₁₈(OH)₄
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 3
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
  An October birthstone, it is carried in the hope of learning to trust again after disappointment.
care_tips: >-
  Warmth gives it a static charge that attracts dust, so it needs wiping often. Long crystals snap
  crosswise if knocked.
origins: [Brazil, Afghanistan, United States, Madagascar, Nigeria]
ethical_notes: ""
ethical_sources: []
treatments: [Irradiated to deepen the colour, Cracks filled with oil or resin]
imitations: ["Dyed crackled quartz, with the colour only in the cracks"]
similar_crystals:
  - slug: kunzite
    distinction: >-
      Kunzite is paler and more lilac, and cleaves cleanly where tourmaline breaks unevenly.
  - slug: rhodonite
    distinction: >-
      Rhodonite is usually a solid pink mass with black veins.
  - slug: ruby
    distinction: >-
      Ruby is heavier and generally glows red under UV, which tourmaline does not.
artwork:
  shape: column
  pattern: striped
  colours: ["#E2568B", "#F5A9C4"]
