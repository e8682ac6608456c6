name: Peach moonstone
aliases: [Pink moonstone, Orange moonstone, Apricot moonstone]
summary: Peach feldspar with a sheen
description: >-
  A dusting of iron oxide warms this feldspar to apricot. Its sheen is a soft silver-white rather
  than blue, and on a well-cut dome it can tighten into a cat's eye.
colours: [orange, pink, brown]
chakra_tags: [sacral, heart]
intention_tags: [calm, love, intuition, creativity]
zodiac_signs: [cancer, libra]
hardness_min: 6
hardness_max: 6.5
composition: (K,Na)AlSi₃O₈
streak: white
lustres: [pearly, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.56
specific_gravity_max: 2.6
crystal_system: monoclinic
magnetism: none
variety_of: Orthoclase
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It is regarded as the comforting member of the moonstone family and is a customary present for new
  mothers.
care_tips: >-
  Bracelets lose their gloss when stacked against quartz beads, so wear this one by itself.
origins: [India, Madagascar, Sri Lanka]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: sunstone
    distinction: >-
      Sunstone glitters with separate metallic flecks, not one smooth sheet of light.
  - slug: orange-calcite
    distinction: >-
      Orange calcite is brighter, has no moving sheen and is easily scratched.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#EDB08C", "#FBE6D6"]
