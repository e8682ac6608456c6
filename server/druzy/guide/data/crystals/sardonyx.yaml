name: Sardonyx
aliases: []
summary: Red and white layered chalcedony
description: >-
  Flat layers of reddish-brown sard alternate with white chalcedony. Cameo cutters have used them
  since antiquity, carving a pale portrait that stands out against the darker ground.
colours: [red, brown, white, black]
chakra_tags: [root, sacral]
intention_tags: [confidence, protection, communication]
zodiac_signs: [leo, virgo]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous, waxy]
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
  Roman soldiers reputedly wore it engraved with Mars for courage, and it is the old birthstone for
  August.
care_tips: >-
  Clean carved detail with a soft, wet paintbrush, and store cameos face up so the raised work
  cannot chip.
origins: [India, Brazil, Uruguay, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: [Often stained or heated to sharpen the contrast]
imitations: ["Moulded glass cameos, with no tool marks", "Shell cameos, which have a curved back"]
similar_crystals:
  - slug: carnelian
    distinction: Carnelian is orange throughout, without crisp white layers.
  - slug: banded-calcite
    distinction: Banded calcite, often sold as onyx, is easily scratched by steel.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#A2432A", "#F4E9DC"]
