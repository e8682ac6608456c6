name: Verdite
aliases: [Verdite stone]
summary: Green fuchsite-rich rock
description: >-
  A deep green rock of very fine chromium mica, swirled with ochre and brown, from some of southern
  Africa's oldest terrain. Zimbabwean sculptors carve it into portrait heads and animals.
colours: [green, brown, yellow]
chakra_tags: [heart, root]
intention_tags: [grounding, intuition]
zodiac_signs: [taurus, gemini]
hardness_min: 3
hardness_max: 4
composition: Fine-grained fuchsite with albite, chlorite, rutile and corundum
streak: white
lustres: [waxy, pearly, dull]
transparencies: [opaque]
specific_gravity_min: 2.7
specific_gravity_max: 3
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its great age has led to a belief that it carries the counsel of elders and ancestors.
care_tips: >-
  Feed a carving with a little clear wax once a year, and slide nothing metal across its soft
  surface.
origins: [Zimbabwe, South Africa]
ethical_notes: ""
ethical_sources: []
treatments: [Waxed after carving]
imitations: [Figures cast from stone powder and resin]
similar_crystals:
  - slug: serpentine
    distinction: Serpentine is usually a yellower green and slightly lighter in the hand.
  - slug: nephrite
    distinction: Nephrite is translucent at the edges and too hard for a knife.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#23744A", "#A3944A"]
