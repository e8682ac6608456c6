name: Anatase
aliases: [Octahedrite]
summary: Titanium dioxide
description: >-
  Tiny, steep double pyramids, ribbed across every face, perch on quartz in Alpine clefts. They look
  like black metal until a strong light reveals indigo or honey inside.
colours: [black, blue, brown, yellow]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5.5
hardness_max: 6
composition: TiO₂
streak: white
lustres: [adamantine, metallic]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 3.79
specific_gravity_max: 3.97
crystal_system: tetragonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Collectors like to show it beside rutile and brookite, three different minerals made from one
  recipe.
care_tips: >-
  Each crystal is attached by little more than a point. Rinse without brushing and let the piece
  drip dry.
origins: [Norway, Pakistan, Brazil, Switzerland, France]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: brookite
    distinction: Brookite forms thin, flat brown blades instead of pointed double pyramids.
  - slug: magnetite
    distinction: Magnetite's octahedra are squatter and jump to a magnet.
artwork:
  shape: point
  pattern: striped
  colours: ["#27365E", "#0F1424"]
