name: Sinhalite
aliases: []
summary: Magnesium aluminium borate
description: >-
  For years these honey-brown gems lay in museums labelled as peridot. X-ray work in 1952 showed
  them to be a new mineral, which was named from Sinhala, an old name for Sri Lanka.
colours: [brown, yellow, green]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 6.5
hardness_max: 7
composition: MgAlBO₄
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.46
specific_gravity_max: 3.5
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Gemmologists cherish it for its story of mistaken identity; it has not been known long enough to
  gather legends.
care_tips: >-
  Keep any laboratory report with the stone, as it is hard to name by eye, and wrap it apart from
  harder gems.
origins: [Sri Lanka, Myanmar, Tanzania]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: peridot
    distinction: >-
      Peridot is greener and slightly less dense; brown stones need a refractometer to be sure.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#B88A3A", "#6F5220"]
