name: Kornerupine
aliases: []
summary: Magnesium aluminium borosilicate
description: >-
  First found in Greenland, it is named after Andreas Kornerup, a Danish geologist who died at 24.
  Most gems are mossy green, but Tanzanian ones turn from teal to violet as you rotate them.
colours: [green, brown, blue, yellow]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 6
hardness_max: 7
composition: (Mg,Fe,Al)₁₀(Si,Al,B)₅O₂₁(OH,F)
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.27
specific_gravity_max: 3.45
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It is a connoisseur's gem, valued for showing several colours at once and for the occasional sharp
  cat's eye.
care_tips: >-
  Soap and a soft brush are all it needs. Keep its label with it, because few jewellers will
  recognise it.
origins: [Sri Lanka, Madagascar, Tanzania, Kenya, Greenland]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: green-tourmaline
    distinction: Tourmaline is lighter and doubles its back facets more strongly.
  - slug: enstatite
    distinction: Enstatite changes colour less as it turns, though a gemmologist should confirm it.
artwork:
  shape: column
  pattern: cloudy
  colours: ["#4F8A62", "#7C86BD"]
