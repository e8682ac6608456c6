name: Rutile
aliases: []
summary: Titanium dioxide
description: >-
  Blood-red to nearly black prisms that twin into elbows and wheels, or golden hairs inside other
  crystals. It is a main ore of titanium, and the same compound makes paint white.
colours: [red, brown, gold, black]
chakra_tags: [solar_plexus]
intention_tags: [energy, clarity]
zodiac_signs: []
hardness_min: 6
hardness_max: 6.5
composition: TiO₂
streak: brown
lustres: [adamantine, metallic]
transparencies: [opaque, translucent]
specific_gravity_min: 4.2
specific_gravity_max: 4.3
crystal_system: tetragonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Crystal enthusiasts liken its needles to aerials and believe they strengthen whichever stone holds
  them.
care_tips: >-
  Stout twins can be washed, but free-standing needles snap at a touch and belong in a lidded box.
origins: [Brazil, United States, Switzerland, Pakistan, Australia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: cassiterite
    distinction: Cassiterite forms similar twins but feels far heavier.
  - slug: brookite
    distinction: Brookite grows as thin, flat plates instead of grooved prisms.
artwork:
  shape: column
  pattern: striped
  colours: ["#8A2E1A", "#D49A3A"]
