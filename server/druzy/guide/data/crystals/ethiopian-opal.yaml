name: Ethiopian opal
aliases: [Welo opal, Wollo opal, Hydrophane opal]
summary: Absorbent precious opal
description: >-
  Found in the volcanic highlands of Wollo in 2008, it made bright opal affordable almost overnight.
  Most of it is porous enough to drink in water, turning clear and losing its fire until it dries.
colours: [multicolour, white, yellow, orange]
chakra_tags: [sacral, crown]
intention_tags: [creativity, joy, change]
zodiac_signs: [libra, scorpio]
hardness_min: 5.5
hardness_max: 6
composition: SiO₂·nH₂O
streak: white
lustres: [vitreous, waxy, resinous]
transparencies: [translucent, transparent]
specific_gravity_min: 1.8
specific_gravity_max: 2.1
crystal_system: amorphous
magnetism: none
variety_of: Opal
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  As a newcomer it has inherited opal's old link with hope, and is thought to suit restless
  imaginations.
care_tips: >-
  Oils and lotions soak in and yellow it permanently. If it gets wet, let it dry by itself for a
  week or two, with no heat.
origins: [Ethiopia]
ethical_notes: ""
ethical_sources: []
treatments: [Smoked or dyed to look like black opal, Sealed with resin]
imitations: ["Synthetic opal, with a regular snakeskin pattern"]
similar_crystals:
  - slug: opal
    distinction: Australian opal does not absorb water or feel tacky to a damp fingertip.
  - slug: opalite
    distinction: Opalite glass has an even blue glow with no flashes of separate colours.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#F6E3B8", "#3FD0A8"]
