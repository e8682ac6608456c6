name: Apache tear
aliases: [Apache tears, Marekanite]
summary: Small obsidian nodule
description: >-
  These dimpled pebbles are the last fresh cores of a volcanic glass that water has otherwise turned
  to crumbly grey perlite. They look black in the hand and smoky brown against the sun.
colours: [black, brown, grey]
chakra_tags: [root]
intention_tags: [grounding, protection, calm]
zodiac_signs: [aries, scorpio]
hardness_min: 5
hardness_max: 5.5
composition: Volcanic glass, mostly SiO₂
streak: white
lustres: [vitreous, dull]
transparencies: [transparent, translucent]
specific_gravity_min: 2.33
specific_gravity_max: 2.45
crystal_system: amorphous
magnetism: none
variety_of: Obsidian
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  An Arizona legend says they are the tears of Apache women mourning their warriors, so they are
  given in times of grief.
care_tips: >-
  A toothbrush shifts any grey crust. Being glass, a dropped one can break with razor edges.
origins: [United States, Mexico]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: tektite
    distinction: >-
      Tektites are more deeply pitted and usually let light through only at the thinnest edges.
  - slug: smoky-quartz
    distinction: Smoky quartz is harder and will scratch window glass with ease.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#2B2422", "#5E4A3C"]
