name: Andara glass
aliases: [Andara, Andara crystal, Monatomic andara]
summary: Man-made glass
description: >-
  These bright, glossy chunks are sold with tales of rare monatomic metals from California's
  mountains. They are manufactured glass of no fixed recipe, like the lumps sold for gardens and
  aquariums.
colours: [blue, green, yellow, multicolour]
chakra_tags: [crown]
intention_tags: [change]
zodiac_signs: []
hardness_min: 5
hardness_max: 6
composition: Soda-lime glass with undisclosed colourants
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.4
specific_gravity_max: 2.6
crystal_system: amorphous
magnetism: none
variety_of: ""
is_man_made: true
water_rating: safe
sunlight_rating: safe
toxicity_rating: unknown
toxicity_note: ""
properties: >-
  Sellers claim that it speeds spiritual growth, a recent belief that accounts for most of its
  price.
care_tips: >-
  Edges can be as sharp as a broken bottle. Wash it in lukewarm water, since a sudden change of heat
  cracks thick glass.
origins: [United States, Indonesia, China]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: obsidian
    distinction: Natural obsidian is black, brown or smoky, never clear aqua, pink or lime.
  - slug: moldavite
    distinction: Moldavite is small, olive green and deeply wrinkled, not smooth and glossy.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#3FC6DE", "#8BE3B4"]
