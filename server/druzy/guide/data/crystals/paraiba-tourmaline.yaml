name: Paraiba tourmaline
aliases: [Paraiba, Cuprian elbaite, Cuprian tourmaline]
summary: Neon copper-bearing tourmaline
description: >-
  Copper gives it a swimming-pool blue that seems lit from within. It was found in Brazil's Paraíba
  state in the 1980s, after a prospector had dug at one hill for years on a hunch.
colours: [blue, green]
chakra_tags: [throat, heart]
intention_tags: [creativity, communication]
zodiac_signs: [libra]
hardness_min: 7
hardness_max: 7.5
composition: Na(Li,Al)₃Al₆(BO₃)₃Si₆O₁₈(OH)₄ with copper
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
  Too young for legends, it has been adopted as a gem of inspiration and of persistence rewarded.
care_tips: >-
  Most stones have fissures, and many are filled, so use only lukewarm water and warn a jeweller
  before repairs.
origins: [Brazil, Mozambique, Nigeria]
ethical_notes: ""
ethical_sources: []
treatments: [Usually heated to remove violet tones, Fissures filled with oil or resin]
imitations: [Glass or synthetic garnet sold as lab Paraiba, Neon apatite]
similar_crystals:
  - slug: apatite
    distinction: >-
      Apatite can match the colour but is much softer, and its facets soon look worn.
  - slug: indicolite
    distinction: >-
      Indicolite is an inkier blue from iron; a laboratory test for copper decides.
artwork:
  shape: column
  pattern: plain
  colours: ["#19D3DA", "#1AA3D9"]
