name: Uvarovite
aliases: [Uvarovite garnet, Chrome garnet]
summary: Emerald-green chromium garnet
description: >-
  The one garnet that is always green grows as a sugar-fine sparkle on black chromite. Crystals are
  nearly always too small to facet, so jewellers set whole pieces of the crust.
colours: [green]
chakra_tags: [heart]
intention_tags: [abundance, confidence]
zodiac_signs: [aquarius, capricorn]
hardness_min: 6.5
hardness_max: 7.5
composition: Ca₃Cr₂(SiO₄)₃
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.77
specific_gravity_max: 3.81
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Where other green stones are said to bring wealth, this one is credited with the feeling of having
  enough.
care_tips: >-
  Rubbing dislodges the tiny crystals, so dip it, let it air dry and keep it from snagging on
  knitwear.
origins: [Russia, Finland, Türkiye]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Dyed or coated druzy quartz, on a pale agate base"]
similar_crystals:
  - slug: dioptase
    distinction: Dioptase is a bluer green and softer, and sits on pale rock instead of chromite.
artwork:
  shape: cluster
  pattern: speckled
  colours: ["#0F9447", "#5FDC8A"]
