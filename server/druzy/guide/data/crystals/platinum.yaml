name: Platinum
aliases: [Native platinum, Platinum nugget]
summary: Dense native precious metal
description: >-
  Spanish gold panners in Colombia dismissed these grey grains as platina, little silver. Natural
  nuggets carry some iron, which makes them lighter than the pure metal and often slightly magnetic.
colours: [silver, grey]
chakra_tags: [crown]
intention_tags: [love, confidence]
zodiac_signs: [leo]
hardness_min: 4
hardness_max: 4.5
composition: Pt, usually alloyed with iron
streak: grey
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 14
specific_gravity_max: 21.45
crystal_system: cubic
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Because it never tarnishes, it has become a symbol of constancy and of a seventieth anniversary.
care_tips: >-
  Leave a nugget unpolished, as its natural surface is worth more than the metal. A capsule stops
  small ones going astray.
origins: [Russia, Colombia, South Africa, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Lumps of solder or steel, which are far lighter"]
similar_crystals:
  - slug: silver
    distinction: >-
      Silver is softer, much less dense and blackens with time.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#D3D5D8", "#85888E"]
