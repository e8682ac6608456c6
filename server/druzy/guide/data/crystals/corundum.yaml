name: Corundum
aliases: [Emery, Adamantine spar, Common corundum]
summary: Aluminium oxide
description: >-
  Ruby and sapphire are its clear, coloured forms, but most corundum comes as cloudy six-sided
  barrels. It marks 9 on the Mohs scale and, as emery, has been grinding other stones since
  antiquity.
colours: [grey, brown, red, blue]
chakra_tags: [root]
intention_tags: [confidence, clarity]
zodiac_signs: [sagittarius]
hardness_min: 9
hardness_max: 9
composition: Al₂O₃
streak: white
lustres: [vitreous, adamantine, dull]
transparencies: [opaque, translucent, transparent]
specific_gravity_min: 3.95
specific_gravity_max: 4.1
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its hardness has made it an emblem of resolve among crystal keepers, who carry it to see a long
  job through.
care_tips: >-
  Scrub it as firmly as you like, then store it alone. It will scratch nearly everything else you
  own.
origins: [India, Madagascar, Sri Lanka, Tanzania, South Africa]
ethical_notes: ""
ethical_sources: []
treatments: [Heated, Dyed or filled with lead glass to pass as ruby]
imitations: ["Flame-fusion synthetic, with curved growth lines"]
similar_crystals:
  - slug: spinel
    distinction: Spinel crystals are eight-faced double pyramids, never six-sided barrels.
artwork:
  shape: column
  pattern: striped
  colours: ["#8C5A72", "#6B7A99"]
