name: K2 stone
aliases: [K2 jasper, K2 granite, K2, Raindrop azurite]
summary: Granite with azurite spots
description: >-
  The blue dots look like flicked ink, but they are natural azurite that has seeped between the
  grains of a white granitic rock. It is collected in northern Pakistan, in the same range as the
  peak.
colours: [white, blue, grey]
chakra_tags: [third_eye, root]
intention_tags: [intuition, grounding]
zodiac_signs: [sagittarius, capricorn]
hardness_min: 6
hardness_max: 7
composition: Feldspar, quartz and biotite with azurite
streak: white
lustres: [dull, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.6
specific_gravity_max: 2.8
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  The blue spots are a copper mineral. Avoid the dust and wash your hands after handling rough
  pieces.
properties: >-
  With sky-blue spots in mountain rock, it is said to suit people who aim high and keep their feet
  on the ground.
care_tips: >-
  The spots are softer and more absorbent than the rock around them, so clean it dry and keep acids
  off.
origins: [Pakistan]
ethical_notes: ""
ethical_sources: []
treatments: [Sometimes sealed with resin]
imitations: []
similar_crystals:
  - slug: sodalite
    distinction: Sodalite is blue with white veins, never white with round blue dots.
  - slug: dalmatian-jasper
    distinction: Dalmatian jasper has black spots on a warmer cream ground.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#E4E4E0", "#1F5FCB"]
