name: Spectrolite
aliases: [Finnish labradorite]
summary: Full-spectrum Finnish labradorite
description: >-
  Labradorite from Ylämaa, with a nearly black body that sets off flashes of every colour, even red.
  It turned up in 1940 while Finland was quarrying stone for tank barriers.
colours: [multicolour, blue, black, gold]
chakra_tags: [third_eye, crown]
intention_tags: [intuition, change, protection]
zodiac_signs: [scorpio, sagittarius, leo]
hardness_min: 6
hardness_max: 6.5
composition: (Ca,Na)(Al,Si)₄O₈
streak: white
lustres: [vitreous]
transparencies: [opaque]
specific_gravity_min: 2.68
specific_gravity_max: 2.72
crystal_system: triclinic
magnetism: none
variety_of: Labradorite
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Often likened to the northern lights, it is said to bring out gifts that show only in dark times.
care_tips: >-
  Turn it under a lamp until the colour peaks, then prop it at that angle. Thin slices snap if they
  are squeezed.
origins: [Finland]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Bright Madagascan labradorite sold under the name, with a paler body"]
similar_crystals:
  - slug: labradorite
    distinction: >-
      Common labradorite has a grey, partly see-through body and mostly blue or gold flash.
  - slug: ammolite
    distinction: Ammolite carries its colour in a thin, crackled skin, often under a clear cap.
artwork:
  shape: slice
  pattern: striped
  colours: ["#1867D6", "#F0A22A"]
