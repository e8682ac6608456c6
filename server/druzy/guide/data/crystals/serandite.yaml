name: Serandite
aliases: []
summary: Sodium manganese silicate
description: >-
  Salmon-orange blades, the manganese counterpart of pectolite. It was first described from islands
  off Guinea, but the great specimens came from a quarry at Mont Saint-Hilaire in Quebec.
colours: [orange, pink]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5
hardness_max: 5.5
composition: NaMn₂Si₃O₈(OH)
streak: white
lustres: [vitreous, greasy, pearly]
transparencies: [translucent, transparent]
specific_gravity_min: 3.3
specific_gravity_max: 3.4
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Dust from it carries manganese, and broken blades can splinter. Avoid grinding it and rinse your
  hands afterwards.
properties: >-
  Too scarce to have a folklore, it is a Canadian classic, most admired when set off by white balls
  of analcime.
care_tips: >-
  With two perfect cleavages it parts easily, so never press on a blade when fixing the piece to a
  stand.
origins: [Canada, Guinea, Russia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: rhodonite
    distinction: Rhodonite is rose red instead of salmon and often carries black oxide.
  - slug: stilbite
    distinction: Peach stilbite is lighter and softer, and bunches into pearly sheaves.
artwork:
  shape: blade
  pattern: plain
  colours: ["#F0825A", "#F9BFA0"]
