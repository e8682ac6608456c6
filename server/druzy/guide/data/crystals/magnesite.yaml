name: Magnesite
aliases: [Wild horse magnesite, Wild horse stone]
summary: Magnesium carbonate
description: >-
  Raw nodules look like cauliflower and feel like unglazed china. It drinks up dye so well that much
  of the cheap turquoise on bead stalls, and much of the howlite, is really this.
colours: [white, grey, brown]
chakra_tags: [crown, third_eye]
intention_tags: [calm, sleep]
zodiac_signs: [aries]
hardness_min: 3.5
hardness_max: 4.5
composition: MgCO₃
streak: white
lustres: [dull, vitreous, waxy]
transparencies: [opaque, translucent]
specific_gravity_min: 2.98
specific_gravity_max: 3.12
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Meditators like to hold it, in the belief that its blank white helps a busy mind go quiet.
care_tips: >-
  Tea, oil and make-up all soak in and stay. Blot spills at once and let it dry in the open air.
origins: [China, Brazil, Austria, Australia, Zimbabwe]
ethical_notes: ""
ethical_sources: []
treatments: [Dyed turquoise blue and many other colours, Sealed with wax or resin]
imitations: []
similar_crystals:
  - slug: howlite
    distinction: >-
      Howlite is lighter for its size and does not bubble in warm acid; by eye the two can be
      identical.
  - slug: turquoise
    distinction: >-
      A chip or drill hole shows white inside dyed magnesite, while turquoise is coloured right
      through.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#F5F1E8", "#A8977F"]
