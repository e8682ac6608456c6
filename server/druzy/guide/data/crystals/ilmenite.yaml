name: Ilmenite
aliases: [Titanic iron ore, Menaccanite]
summary: Iron titanium oxide
description: >-
  This black mineral is the source of most of the world's white paint, being the main ore of
  titanium. It gathers in dark streaks on beaches and is plentiful in the lavas of the Moon.
colours: [black, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5
hardness_max: 6
composition: FeTiO₃
streak: black
lustres: [metallic, dull]
transparencies: [opaque]
specific_gravity_min: 4.7
specific_gravity_max: 4.79
crystal_system: trigonal
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Collectors look for thick, sharp plates, and enjoy knowing that titanium was discovered in its
  Cornish sand.
care_tips: >-
  Dry it after washing to prevent brown stains. A pale crust is natural weathering and will not
  scrub off.
origins: [Norway, Russia, Canada, Australia, Pakistan]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: magnetite
    distinction: Magnetite leaps to a magnet, while ilmenite responds only feebly.
  - slug: hematite
    distinction: Hematite leaves a red streak where ilmenite's is black.
artwork:
  shape: blade
  pattern: plain
  colours: ["#26262A", "#62636B"]
