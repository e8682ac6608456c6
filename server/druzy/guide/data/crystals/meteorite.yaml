name: Meteorite
aliases: [Chondrite, Iron meteorite, Stony meteorite, Campo del Cielo, Muonionalusta, Sikhote-Alin]
summary: Rock or metal from space
description: >-
  Most are chips of asteroids, about 4.5 billion years old and older than any Earth rock. Stony ones
  wear a thin burnt crust; many iron ones show a criss-cross pattern when cut and etched.
colours: [brown, black, grey, silver]
chakra_tags: [root, crown]
intention_tags: [change, intuition, energy]
zodiac_signs: []
hardness_min: 4
hardness_max: 7
composition: Iron-nickel alloy, or olivine and pyroxene with metal grains
streak: grey
lustres: [metallic, dull]
transparencies: [opaque]
specific_gravity_min: 3
specific_gravity_max: 8
crystal_system: mixed
magnetism: strong
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  The metal contains nickel, which can cause a rash when worn against the skin. Wash your hands
  after handling rusty pieces.
properties: >-
  Many cultures have enshrined stones seen to fall as gifts from the gods, and Tutankhamun had a
  dagger of sky iron.
care_tips: >-
  Rust is the enemy, and salty fingerprints start it. Wipe the metal with pure alcohol and store it
  with a desiccant.
origins: [Morocco, Argentina, Russia, Sweden, Namibia]
ethical_notes: ""
ethical_sources: []
treatments: [Slices etched with acid, "Oiled, lacquered or plated against rust"]
imitations: ["Furnace slag, full of bubbles", Steel stamped with a repeating pattern]
similar_crystals:
  - slug: magnetite
    distinction: >-
      Magnetite leaves a strong black streak and shows no bright metal when a corner is filed.
  - slug: tektite
    distinction: >-
      A tektite is light, glassy and ignores a magnet.
  - slug: hematite
    distinction: >-
      Hematite gives itself away with a red-brown streak.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#40352F", "#A9A9AC"]
