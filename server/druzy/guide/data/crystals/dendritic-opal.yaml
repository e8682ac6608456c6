name: Dendritic opal
aliases: [Merlinite, Dendrite opal]
summary: Common opal with black branches
description: >-
  Black manganese oxide spreads through milk-white common opal, leaving scenes like bare woods in
  snow. It has no play of colour, so the picture is everything.
colours: [white, black, grey, yellow]
chakra_tags: [third_eye, root]
intention_tags: [intuition, change]
zodiac_signs: [gemini, libra]
hardness_min: 5.5
hardness_max: 6.5
composition: SiO₂·nH₂O with manganese oxides
streak: white
lustres: [waxy, vitreous]
transparencies: [opaque, translucent]
specific_gravity_min: 1.98
specific_gravity_max: 2.25
crystal_system: amorphous
magnetism: none
variety_of: Opal
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Sold under Merlin's name, it is said to hold light and dark in balance and to invite a little
  magic.
care_tips: >-
  Wipe it with a damp cloth and keep it off radiators and hot windowsills, where drying can crack
  it.
origins: [Türkiye, Australia, United States, Mexico]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: dendritic-agate
    distinction: Dendritic agate is heavier, harder and lets more light through.
  - slug: howlite
    distinction: Howlite has soft grey veins without fine branches, and a steel pin scratches it.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#F6F5F1", "#1D1D22"]
