name: Acanthite
aliases: [Argentite, Silver glance]
summary: Silver sulfide
description: >-
  The black tarnish on a silver spoon and the chief ore of silver are the same substance. Its dull
  cubes grew as argentite above about 173 °C and kept that shape as they cooled.
colours: [grey, black]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2
hardness_max: 2.5
composition: Ag₂S
streak: black
lustres: [metallic, dull]
transparencies: [opaque]
specific_gravity_min: 7.2
specific_gravity_max: 7.4
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: caution
toxicity_note: >-
  It often shares a specimen with lead and arsenic minerals, so wash your hands after handling.
properties: >-
  Silver collectors seek out the branching stacks of crystals from Imiter in Morocco and the old
  mines of Freiberg.
care_tips: >-
  Bright light darkens its faces, so it is best kept boxed. Silver dip attacks the mineral itself.
origins: [Mexico, Morocco, Germany, China, Peru]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: galena
    distinction: >-
      Galena is brighter and shows stepped, square cleavage, which acanthite lacks.
artwork:
  shape: cubes
  pattern: plain
  colours: ["#55585E", "#202226"]
