name: Flower agate
aliases: [Cherry blossom agate, Sakura agate]
summary: Chalcedony with blossom-like plumes
description: >-
  Creamy puffs hang in blush-pink chalcedony like petals set in jelly. It comes from Madagascar and
  reached crystal shops only in the late 2010s.
colours: [pink, white, brown, grey]
chakra_tags: [heart, root]
intention_tags: [change, creativity, confidence]
zodiac_signs: [taurus, gemini]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its buds and blooms have made it a popular good-luck gift for anyone starting a business or a new
  chapter.
care_tips: >-
  Towers often have small crystal-lined hollows that weaken the tip. Rinse them out and stand the
  piece where it cannot topple.
origins: [Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: [Pits filled with resin, Sometimes dyed green or purple]
imitations: []
similar_crystals:
  - slug: pink-amethyst
    distinction: Pink amethyst is grainy and sparkling, with few distinct plumes.
  - slug: plume-agate
    distinction: >-
      Plume agate has long feathery growths, often red or black, rather than round pale puffs.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#E5B0A4", "#FCF1E6"]
