name: Tibetan quartz
aliases: [Tibetan black quartz]
summary: Quartz with black carbon specks
description: >-
  Small crystals, often pointed at both ends, with sooty flecks and veils of carbon inside. The name
  describes a look more than a place, since much of it comes from neighbouring parts of south-west
  China.
colours: [colourless, black, grey]
chakra_tags: [crown, root]
intention_tags: [protection, clarity, calm]
zodiac_signs: []
hardness_min: 7
hardness_max: 7
composition: SiO₂ with carbon inclusions
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.65
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Meditators prize its link with the high Himalaya, though tales of monks gathering each crystal are
  sales talk.
care_tips: >-
  The black marks are sealed inside and will not scrub off. Wrap points singly so that both tips
  stay sharp.
origins: [China, Nepal]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: herkimer-diamond
    distinction: Herkimer diamonds are stubbier and brighter, and come from New York State.
  - slug: tourmalinated-quartz
    distinction: Tourmalinated quartz holds straight black rods instead of smudges.
artwork:
  shape: point
  pattern: speckled
  colours: ["#E3E4E4", "#34343A"]
