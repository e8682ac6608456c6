name: Black moonstone
aliases: [Grey moonstone, Madagascar black moonstone]
summary: Dark feldspar with a sheen
description: >-
  A smoky feldspar, mostly from Madagascar, streaked with charcoal, fawn and cream. Microscopic
  layers inside it throw back a broad silvery sheen when the light strikes at one angle.
colours: [black, grey, brown]
chakra_tags: [root, third_eye]
intention_tags: [intuition, change, protection]
zodiac_signs: [cancer, scorpio]
hardness_min: 6
hardness_max: 6.5
composition: (K,Na)AlSi₃O₈
streak: white
lustres: [vitreous, pearly]
transparencies: [translucent, opaque]
specific_gravity_min: 2.55
specific_gravity_max: 2.63
crystal_system: monoclinic
magnetism: none
variety_of: Orthoclase
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The new moon is its customary hour, in rituals for setting intentions and starting afresh.
care_tips: >-
  Roll it under one lamp to find the sheen. A fall on tiles can split a palm stone clean in two.
origins: [Madagascar, India]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: [Larvikite or dark labradorite sold under this name]
similar_crystals:
  - slug: larvikite
    distinction: >-
      Larvikite is a mosaic of separate silver-blue flashes; black moonstone shines in one sheet.
  - slug: labradorite
    distinction: Labradorite flashes vivid blue, green or gold on a greener grey.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#45403F", "#B3A69C"]
