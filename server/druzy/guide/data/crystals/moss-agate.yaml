name: Moss agate
aliases: [Green moss agate]
summary: Chalcedony with mossy inclusions
description: >-
  Hold it to the light and it looks like weed in a frozen pond. Nothing in it ever lived: the fronds
  are threads of green minerals that grew through silica before it hardened.
colours: [green, white, colourless]
chakra_tags: [heart]
intention_tags: [abundance, grounding, calm]
zodiac_signs: [virgo]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with chlorite or other green inclusions
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Known as the gardener's stone, it is said to have been hung on fruit trees and plough oxen for a
  good harvest.
care_tips: >-
  Tiny pits where the moss meets the surface are natural. A wet toothbrush will clear them of dirt.
origins: [India, Indonesia, Brazil, United States]
ethical_notes: >-
  Agate grinding in Khambhat, India, exposes workers and their families to silica dust. A 2010 study
  confirmed silicosis in 85 of 123 workers already suspected of having it. The research covers the
  agate trade there as a whole.
ethical_sources:
  - title: Silicosis among agate workers, Lung India (2010)
    url: http://pubmedcentralcanada.ca/pmcc/articles/PMC2988173/
  - title: Silica dust in Gujarat's agate workshops
    url: https://www.ncbi.nlm.nih.gov/books/NBK11750/box/A8996/?report=objectonly
treatments: [Sometimes dyed a stronger green]
imitations: []
similar_crystals:
  - slug: tree-agate
    distinction: >-
      Tree agate has its green on an opaque white ground that you cannot see into.
  - slug: dendritic-agate
    distinction: >-
      Dendritic agate has flat black or brown ferns in place of green tangles.
  - slug: bloodstone
    distinction: >-
      Bloodstone is a solid dark green dotted with red.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#D7E4DC", "#2C6239"]
