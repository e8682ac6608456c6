name: Descloizite
aliases: []
summary: Lead zinc vanadate
description: >-
  Its glossy brown spearheads stack into shapes like little fir trees. The mines of Namibia's Otavi
  Mountains held so much that it was dug as an ore of vanadium.
colours: [brown, black, red, orange]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 3
hardness_max: 3.5
composition: PbZn(VO₄)(OH)
streak: orange
lustres: [greasy, vitreous, resinous]
transparencies: [translucent, opaque]
specific_gravity_min: 6.1
specific_gravity_max: 6.2
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  About half its weight is lead, and it also holds vanadium. Avoid dust, wash after handling and
  keep it from children.
properties: >-
  This is a collectors' stone, sought above all in branching groups from the closed Berg Aukas mine.
care_tips: >-
  It is heavy enough to crush its own crystals. Always set it down on its base, inside a covered
  box.
origins: [Namibia, Zambia, Mexico, Argentina, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: vanadinite
    distinction: Vanadinite is redder, with six-sided crystals in place of spear-shaped blades.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#5A2E1A", "#A85A26"]
