name: Linarite
aliases: []
summary: Blue lead copper sulfate
description: >-
  Few minerals are so electric a blue. It forms crusts and small blades where lead and copper ores
  weather together, and many a piece has spent decades mislabelled as azurite.
colours: [blue]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2.5
hardness_max: 2.5
composition: PbCu(SO₄)(OH)₂
streak: blue
lustres: [vitreous, adamantine]
transparencies: [translucent, transparent]
specific_gravity_min: 5.3
specific_gravity_max: 5.5
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  About half its weight is lead. Handle it rarely, wash afterwards and store it away from children
  and food.
properties: >-
  British collectors covet the old crystals from Red Gill in Cumbria; it plays no part in crystal
  lore.
care_tips: >-
  Cleaning does more harm than good to crystals this soft. Leave it dry under a clear lid.
origins: [United States, United Kingdom, Spain, Morocco]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: azurite
    distinction: >-
      Azurite is usually darker, and is harder and lighter; assume lead is present until you know
      which you have.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#1450E0", "#0B2A8C"]
