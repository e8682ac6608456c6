name: Sillimanite
aliases: [Fibrolite]
summary: High-temperature aluminium silicate
description: >-
  It shares a formula with kyanite and andalusite, and tells geologists that a rock got hotter than
  usual. Most is tough, fibrous and pale; some cuts into smoky cat's-eyes or clear blue gems.
colours: [white, grey, brown, blue]
chakra_tags: []
intention_tags: [clarity]
zodiac_signs: []
hardness_min: 6.5
hardness_max: 7.5
composition: Al₂SiO₅
streak: white
lustres: [vitreous, silky]
transparencies: [translucent, transparent, opaque]
specific_gravity_min: 3.23
specific_gravity_max: 3.27
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Neolithic people valued it for polished axes; its small modern lore concerns sticking to a single
  task.
care_tips: >-
  Clear, faceted stones cleave with one bad tap, whereas the fibrous kind stands up well to being
  worn.
origins: [India, Sri Lanka, Myanmar, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Fibrous pieces dyed to pass as ruby or emerald]
imitations: []
similar_crystals:
  - slug: cats-eye
    distinction: Chrysoberyl cat's eye is harder, denser and typically honey or greenish yellow.
  - slug: kyanite
    distinction: Kyanite forms broad blades that steel scratches along their length.
artwork:
  shape: blade
  pattern: striped
  colours: ["#D8D4CC", "#8E9BA8"]
