name: Jet
aliases: [Whitby jet, Gagate, Azabache, Black amber]
summary: Fossilised wood, a gem lignite
description: >-
  Jet is driftwood that sank into airless sea mud and was pressed black, some 180 million years ago
  at Whitby. Queen Victoria wore it in mourning and made the town's fortune.
colours: [black, brown]
chakra_tags: [root]
intention_tags: [protection, grounding, calm]
zodiac_signs: [capricorn]
hardness_min: 2.5
hardness_max: 4
composition: Carbon-rich fossil wood
streak: brown
lustres: [waxy, resinous, dull]
transparencies: [opaque]
specific_gravity_min: 1.19
specific_gravity_max: 1.35
crystal_system: amorphous
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Pilgrims to Santiago bought jet charms, and babies in Latin America still wear a bead of it
  against the evil eye.
care_tips: >-
  Wrap each piece in soft tissue, as even silver chains scratch it. Dry heat can open cracks.
origins: [United Kingdom, Spain, Türkiye, United States, Georgia]
ethical_notes: ""
ethical_sources: []
treatments: [Oiled or waxed]
imitations: ["French jet, a cold, heavy glass", "Vulcanite, a moulded rubber that fades to khaki"]
similar_crystals:
  - slug: obsidian
    distinction: Obsidian is cold to the touch and nearly twice as heavy.
  - slug: shungite
    distinction: Shungite conducts electricity and streaks black rather than brown.
  - slug: black-onyx
    distinction: Black onyx is hard, cold and clinks where jet clicks softly.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#121113", "#3A3532"]
