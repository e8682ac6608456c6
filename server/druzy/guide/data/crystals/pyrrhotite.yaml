name: Pyrrhotite
aliases: [Magnetic pyrites, Pyrrhotine]
summary: Magnetic bronze iron sulfide
description: >-
  Some iron atoms are missing from its structure, and oddly it is the gaps that make it magnetic.
  The best specimens are stacks of bronze hexagons, like piles of old coins.
colours: [brown, gold]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 3.5
hardness_max: 4.5
composition: Fe₁₋ₓS
streak: black
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 4.58
specific_gravity_max: 4.65
crystal_system: monoclinic
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It often carries nickel and turns acidic as it weathers. Wash your hands, and never clean it with
  acid, which releases poisonous gas.
properties: >-
  It draws no folklore, but sharp rosettes from Dalnegorsk in Russia are a staple of serious sulfide
  collections.
care_tips: >-
  It rusts faster than pyrite. Look it over a few times a year and renew the drying agent in its
  box.
origins: [Russia, Mexico, Kosovo, Canada, China]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: pyrite
    distinction: >-
      Pyrite is brighter, harder and unmoved by a magnet.
  - slug: chalcopyrite
    distinction: >-
      Chalcopyrite is buttery yellow rather than bronze, and is not magnetic.
artwork:
  shape: column
  pattern: striped
  colours: ["#A8834F", "#5C4630"]
