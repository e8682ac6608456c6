name: Sunstone
aliases: [Aventurine feldspar, Heliolite, Confetti sunstone]
summary: Spangled orange feldspar
description: >-
  Thin plates of hematite lie parallel inside this feldspar, so they all flash together at one
  angle. Indian stones are peachy and dense with glitter, while Tanzanian ones can be clear with
  bright confetti.
colours: [orange, red, gold, white]
chakra_tags: [sacral, solar_plexus]
intention_tags: [joy, confidence, energy]
zodiac_signs: [leo, libra]
hardness_min: 6
hardness_max: 6.5
composition: (Na,Ca)(Al,Si)₄O₈
streak: white
lustres: [vitreous]
transparencies: [translucent, opaque, transparent]
specific_gravity_min: 2.62
specific_gravity_max: 2.67
crystal_system: triclinic
magnetism: none
variety_of: Oligoclase
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Treated as moonstone's cheerful partner, it is carried through grey winters as a charm for good
  humour.
care_tips: >-
  The spangles will not fade, but the polish wears beside quartz, so avoid stacking it with harder
  bracelets.
origins: [India, Tanzania, Norway, Australia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Goldstone glass, which glitters equally from every side"]
similar_crystals:
  - slug: goldstone
    distinction: Goldstone has perfectly uniform sparkle, with no pale patches or cleavage cracks.
  - slug: peach-moonstone
    distinction: Peach moonstone has a smooth, rolling sheen instead of separate spangles.
  - slug: oregon-sunstone
    distinction: >-
      Oregon sunstone is clearer, with a fine copper shimmer and sometimes red or green cores.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#E8834A", "#FFD9A0"]
