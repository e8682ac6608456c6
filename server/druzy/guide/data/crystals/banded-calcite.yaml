name: Banded calcite
aliases: [Onyx marble, Mexican onyx, Calcite onyx, Egyptian alabaster, Pakistani onyx]
summary: Layered calcite
description: >-
  Springs and cave drips laid down these cream, honey and green stripes one film at a time. Most
  onyx eggs, chess sets and lamps are really this much softer stone.
colours: [white, yellow, brown, green]
chakra_tags: [solar_plexus, sacral]
intention_tags: [calm, change]
zodiac_signs: [cancer]
hardness_min: 3
hardness_max: 3
composition: CaCO₃
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.7
specific_gravity_max: 2.72
crystal_system: trigonal
magnetism: none
variety_of: Calcite
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Ancient Egyptians stored precious oils in it, and its slow layers are now read as a lesson in
  patience.
care_tips: >-
  Wine, juice and limescale remover leave dull rings, so blot spills from bowls and coasters at
  once.
origins: [Mexico, Pakistan, Iran, Türkiye, Egypt]
ethical_notes: ""
ethical_sources: []
treatments: [Often dyed, Pits filled with resin]
imitations: []
similar_crystals:
  - slug: agate
    distinction: Agate scratches glass, while banded calcite gives way to a steel pin.
  - slug: travertine
    distinction: Travertine is opaque and full of small holes.
artwork:
  shape: slice
  pattern: striped
  colours: ["#E3B566", "#F8EFD9"]
