name: Monazite
aliases: [Monazite-(Ce)]
summary: Radioactive rare-earth phosphate
description: >-
  These brown wedges outlast the granite around them and collect in beach sands, which are mined for
  rare earths. The steady decay of its thorium lets geologists date rocks.
colours: [brown, red, yellow, orange]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5
hardness_max: 5.5
composition: (Ce,La,Nd,Th)PO₄
streak: white
lustres: [resinous, waxy, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 4.6
specific_gravity_max: 5.7
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  It usually contains thorium and is radioactive. Never wear it or breathe its dust, and keep it
  away from children.
properties: >-
  It is valued for science rather than spirit, and once supplied the thorium that made gas mantles
  glow.
care_tips: >-
  Label it clearly and keep it in a closed box in an aired room where nobody sleeps or sits for
  long.
origins: [Brazil, Madagascar, Norway, India, Australia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: zircon
    distinction: >-
      Zircon is harder and forms square prisms with pointed ends.
  - slug: titanite
    distinction: >-
      Titanite makes similar wedges but is brighter and a good deal lighter.
artwork:
  shape: blade
  pattern: plain
  colours: ["#A85A2C", "#62301A"]
