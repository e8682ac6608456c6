name: Pyrite sun
aliases: [Pyrite dollar, Miner's dollar, Sun dollar, Marcasite sun]
summary: Radiating disc of pyrite
description: >-
  Trapped between layers of shale, pyrite could only grow sideways, and spread into a rayed disc.
  Coal miners near Sparta, Illinois, find them in rock 300 million years old.
colours: [gold, silver]
chakra_tags: [solar_plexus]
intention_tags: [confidence, abundance, energy]
zodiac_signs: [leo]
hardness_min: 6
hardness_max: 6.5
composition: FeS₂
streak: black
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 4.8
specific_gravity_max: 5.1
crystal_system: cubic
magnetism: none
variety_of: Pyrite
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  A white or yellow bloom on the disc is acidic and irritates skin and eyes, so wash after touching
  it.
properties: >-
  Its shape has made it a solar emblem, displayed for optimism through the dark months.
care_tips: >-
  The discs snap easily and decay in humid air. A padded frame with a desiccant sachet solves both
  problems.
origins: [United States]
ethical_notes: ""
ethical_sources: []
treatments: [Lacquered to slow oxidation]
imitations: []
similar_crystals:
  - slug: ammonite
    distinction: >-
      A pyritised ammonite coils in a spiral; a sun's lines run straight out from the centre.
  - slug: marcasite
    distinction: >-
      Marcasite nodules radiate too, but are balls rather than flat discs.
artwork:
  shape: slice
  pattern: striped
  colours: ["#D6BD6A", "#85763F"]
