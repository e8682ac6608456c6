name: Shungite
aliases: [Elite shungite, Noble shungite, Schungite]
summary: Ancient carbon-rich rock
description: >-
  A black rock from Karelia, about two billion years old, with enough carbon to conduct electricity.
  The common grade is matt, while the nearly pure "elite" kind breaks into silvery shards.
colours: [black, silver]
chakra_tags: [root]
intention_tags: [protection, grounding]
zodiac_signs: [scorpio, capricorn]
hardness_min: 3.5
hardness_max: 4
composition: Non-crystalline carbon with quartz, silicates and some pyrite
streak: black
lustres: [dull, metallic]
transparencies: [opaque]
specific_gravity_min: 1.8
specific_gravity_max: 2.4
crystal_system: amorphous
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It can release nickel, lead and other metals when soaked, so never put it in water that anyone
  will drink. Wash off the black dust after handling.
properties: >-
  Many set it beside a phone or router as a protective charm, though it does not shield a person
  from their signals.
care_tips: >-
  Unpolished pieces leave sooty marks on skin and pale fabric. Dry it fast if wet, or its pyrite
  veins may rust.
origins: [Russia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations:
  - Black stone or resin that does not conduct on a multimeter
  - Pressed powder bound with resin
similar_crystals:
  - slug: jet
    distinction: Jet is lighter still, leaves a brown streak and does not conduct electricity.
  - slug: black-tourmaline
    distinction: Black tourmaline is grooved, scratches glass and leaves fingers clean.
  - slug: obsidian
    distinction: Obsidian has a wet-looking gloss and lets light through thin edges.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#1E1F21", "#4B4E53"]
