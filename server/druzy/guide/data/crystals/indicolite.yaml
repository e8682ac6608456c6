name: Indicolite
aliases: [Blue tourmaline, Indigolite]
summary: Blue tourmaline
description: >-
  Iron colours this scarce tourmaline in shades from teal to midnight ink. It can be nearly black
  down the length of the crystal, so cutters must angle each gem with care.
colours: [blue, green]
chakra_tags: [throat, third_eye]
intention_tags: [communication, intuition, calm]
zodiac_signs: [libra, taurus]
hardness_min: 7
hardness_max: 7.5
composition: Na(Li,Al,Fe)₃Al₆(Si₆O₁₈)(BO₃)₃(OH)₄
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.01
specific_gravity_max: 3.11
crystal_system: trigonal
magnetism: none
variety_of: Tourmaline
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Nicknamed the listener's stone, it is thought to help people hear each other out before replying.
care_tips: >-
  Long crystals often have cracks running across them. Wash them in tepid water and never carry one
  loose in a bag.
origins: [Brazil, Afghanistan, Namibia, Nigeria, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Dark stones are heated to lighten them]
imitations: [Blue glass or synthetic spinel]
similar_crystals:
  - slug: paraiba-tourmaline
    distinction: Paraíba is a lighter neon blue, though only a test for copper proves it.
  - slug: blue-topaz
    distinction: London blue topaz is heavier and does not darken so much when turned.
  - slug: kyanite
    distinction: Kyanite grows in flat, streaky blades rather than three-sided rods.
artwork:
  shape: column
  pattern: striped
  colours: ["#14607F", "#4FB0C2"]
