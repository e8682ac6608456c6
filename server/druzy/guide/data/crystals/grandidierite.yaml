name: Grandidierite
aliases: []
summary: Blue-green magnesium aluminium borosilicate
description: >-
  Discovered in southern Madagascar in 1902, it shows teal, dark green or almost no colour as you
  turn it. Cloudy pieces are now easy to buy, but clear ones remain very rare.
colours: [blue, green]
chakra_tags: [throat, heart]
intention_tags: [communication]
zodiac_signs: []
hardness_min: 7.5
hardness_max: 7.5
composition: MgAl₃O₂(BO₃)(SiO₄)
streak: white
lustres: [vitreous, pearly]
transparencies: [translucent, opaque, transparent]
specific_gravity_min: 2.85
specific_gravity_max: 3
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It honours the explorer Alfred Grandidier, and sellers have lately made it a stone for speaking up
  and setting out.
care_tips: >-
  Most stones are full of fine fractures, so wash them by hand and leave the steam cleaner switched
  off.
origins: [Madagascar, Sri Lanka]
ethical_notes: ""
ethical_sources: []
treatments: [Fractures sometimes filled with oil or resin]
imitations: [Dyed quartzite]
similar_crystals:
  - slug: apatite
    distinction: Blue-green apatite is much softer and can be marked with a steel blade.
  - slug: amazonite
    distinction: Amazonite has a fine white mesh and keeps one colour from every direction.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#3AA6A6", "#A5DDD3"]
