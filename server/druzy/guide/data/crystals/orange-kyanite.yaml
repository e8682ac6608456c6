name: Orange kyanite
aliases: []
summary: Manganese-coloured kyanite
description: >-
  Kyanite in marmalade orange surprised the trade when it turned up near Loliondo, Tanzania, in the
  2000s. Manganese supplies the colour, and flakes of mica often cling to the stubby blades.
colours: [orange, brown]
chakra_tags: [sacral]
intention_tags: [creativity, joy]
zodiac_signs: []
hardness_min: 4.5
hardness_max: 7
composition: Al₂SiO₅
streak: white
lustres: [vitreous, pearly]
transparencies: [translucent, opaque]
specific_gravity_min: 3.53
specific_gravity_max: 3.68
crystal_system: triclinic
magnetism: none
variety_of: Kyanite
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Practitioners go by its colour and associate it with appetite for life and creative nerve.
care_tips: >-
  The sparkle on the surface is mica and washes away with rubbing. Dab it clean and avoid squeezing
  it in a tight setting.
origins: [Tanzania]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: spessartine
    distinction: >-
      Spessartine, found in the same district, forms rounded many-faced crystals, not blades.
artwork:
  shape: blade
  pattern: striped
  colours: ["#DD7424", "#F4B572"]
