name: Pollucite
aliases: []
summary: Caesium-rich zeolite
description: >-
  It looks like a lump of half-melted ice, yet it is the main ore of the caesium in atomic clocks.
  It was named after Pollux, having been found on Elba with a twin mineral named for Castor.
colours: [colourless, white, grey, pink]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 6.5
hardness_max: 7
composition: (Cs,Na)AlSi₂O₆·nH₂O
streak: white
lustres: [vitreous, greasy]
transparencies: [transparent, translucent]
specific_gravity_min: 2.7
specific_gravity_max: 3
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Element collectors want it as the easiest way to own caesium, which in this natural form is not
  radioactive.
care_tips: >-
  Keep its label with it always, because once mixed up with quartz it is very hard to pick out
  again.
origins: [Canada, Pakistan, Afghanistan, Zimbabwe, Italy]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: clear-quartz
    distinction: >-
      Turned between crossed polarisers, quartz blinks light and dark while pollucite stays dim.
  - slug: petalite
    distinction: >-
      Petalite is lighter and splits along flat planes.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#F2F3F3", "#CDD2D6"]
