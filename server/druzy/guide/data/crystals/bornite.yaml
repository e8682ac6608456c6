name: Bornite
aliases: [Peacock ore, Peacock copper, Erubescite]
summary: Iridescent copper iron sulfide
description: >-
  Freshly broken, this copper ore is a pinkish bronze that Cornish miners called horseflesh. Air
  soon tarnishes it purple and blue, though the gaudiest peacock ore in shops is usually treated
  chalcopyrite.
colours: [purple, blue, brown, multicolour]
chakra_tags: [solar_plexus, crown]
intention_tags: [joy, creativity]
zodiac_signs: [cancer]
hardness_min: 3
hardness_max: 3.25
composition: Cu₅FeS₄
streak: black
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 4.9
specific_gravity_max: 5.3
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Crumbs and dust carry copper, so wash your hands after handling and do not let children mouth it.
properties: >-
  Its carnival colours have given it a name as a stone of happiness and of noticing small pleasures.
care_tips: >-
  The colour is only a skin of tarnish, and scrubbing or metal polish will take it off.
origins: [Mexico, Peru, United States, Kazakhstan, Chile]
ethical_notes: ""
ethical_sources: []
treatments: [Tarnish brightened with chemicals]
imitations: ["Acid-treated chalcopyrite, which is brassy yellow under a scratch"]
similar_crystals:
  - slug: chalcopyrite
    distinction: A fresh chip of chalcopyrite is brass yellow; bornite's is coppery brown.
  - slug: covellite
    distinction: Covellite is indigo all the way through and splits into soft plates.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#7444B0", "#1F8FBF"]
