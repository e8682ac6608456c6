name: Pectolite
aliases: [Ratholite]
summary: Needle-like sodium calcium silicate
description: >-
  Its silky white fans fill cracks in basalt and look much friendlier than they feel. In one place,
  the Dominican Republic, it grows compact and blue and is sold as larimar.
colours: [white, grey, colourless]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 4.5
hardness_max: 5
composition: NaCa₂Si₃O₈(OH)
streak: white
lustres: [silky, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.8
specific_gravity_max: 2.9
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Its needles slide into skin and snap, and are hard to remove. Wear gloves for rough pieces.
properties: >-
  Quarry collectors in New Jersey regard their first pectolite splinter as a rite of passage.
care_tips: >-
  Give it a box with a warning on the lid, and pick up stray needles with tape.
origins: [United States, Canada, Italy, United Kingdom]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: natrolite
    distinction: >-
      Natrolite is lighter, and its needles usually stand free instead of packing into solid fans.
  - slug: wollastonite
    distinction: >-
      Wollastonite is found in baked limestone rather than in basalt.
artwork:
  shape: botryoidal
  pattern: striped
  colours: ["#F3F2EC", "#C4C6C0"]
