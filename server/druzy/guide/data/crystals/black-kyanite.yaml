name: Black kyanite
aliases: [Witch's broom, Black kyanite fan]
summary: Fan-shaped dark kyanite
description: >-
  Thin blades, darkened by inclusions such as graphite, splay out like the bristles of a broom. As
  with all kyanite, a needle scratches it along the blades but not across them.
colours: [black, grey]
chakra_tags: [root]
intention_tags: [protection, grounding]
zodiac_signs: [aries, taurus, libra]
hardness_min: 4.5
hardness_max: 7
composition: Al₂SiO₅
streak: white
lustres: [vitreous, pearly, dull]
transparencies: [opaque]
specific_gravity_min: 3.53
specific_gravity_max: 3.68
crystal_system: triclinic
magnetism: none
variety_of: Kyanite
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Practitioners sweep a fan around the body in a ritual meant to brush off the day and cut old ties.
care_tips: >-
  The tips shed sharp splinters in a pocket. Lay it flat and brush from the base outwards.
origins: [Brazil, India]
ethical_notes: ""
ethical_sources: []
treatments: [Sometimes coated with titanium for a rainbow finish]
imitations: []
similar_crystals:
  - slug: black-tourmaline
    distinction: Black tourmaline forms thick, grooved columns, not flat, flaky fans.
artwork:
  shape: blade
  pattern: striped
  colours: ["#222327", "#585B63"]
