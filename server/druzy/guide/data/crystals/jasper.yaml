name: Jasper
aliases: [Jaspis]
summary: Opaque, fine-grained quartz
description: >-
  When silica cements mud or volcanic ash, the impurities stay behind as solid reds, yellows and
  greens. Shops lend the name to almost any patterned rock that takes a good polish.
colours: [red, brown, yellow, green]
chakra_tags: [root]
intention_tags: [grounding, protection, calm]
zodiac_signs: [aries, virgo, scorpio]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with iron oxides and clay
streak: white
lustres: [waxy, dull, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.9
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The Bible sets a stone of this name in the high priest's breastplate, and today's lore calls it
  the great nurturer.
care_tips: >-
  True jasper shrugs off water, sun and rough handling. Go more gently with neon colours, which
  point to dye.
origins: [India, Madagascar, Australia, United States, South Africa]
ethical_notes: ""
ethical_sources: []
treatments: [Sometimes dyed, Porous pieces filled with resin]
imitations: ["Dyed marble or magnesite, which a knife scratches"]
similar_crystals:
  - slug: agate
    distinction: Agate lets light through at the edges, and jasper does not.
  - slug: rhyolite
    distinction: Rhyolite is grainier, often with small crystals or pores that interrupt the polish.
  - slug: flint
    distinction: Flint is grey or black and usually wears a white crust.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#A8432B", "#D9A441"]
