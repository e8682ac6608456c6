name: Brazilianite
aliases: []
summary: Sodium aluminium phosphate
description: >-
  A chartreuse gem that was mistaken for chrysoberyl when it turned up in Minas Gerais in the 1940s.
  It proved to be a new mineral, and a rare case of one debuting in large, clear crystals.
colours: [yellow, green]
chakra_tags: [solar_plexus]
intention_tags: [confidence, creativity]
zodiac_signs: [capricorn]
hardness_min: 5.5
hardness_max: 5.5
composition: NaAl₃(PO₄)₂(OH)₄
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.98
specific_gravity_max: 2.98
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Modern crystal books connect it with willpower and with learning to say no.
care_tips: >-
  Heat drains its colour and a knock can cleave it, so it belongs in a cabinet more than on a
  finger.
origins: [Brazil, United States, Canada]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: chrysoberyl
    distinction: Chrysoberyl is much harder and noticeably heavier.
  - slug: apatite
    distinction: Yellow apatite forms six-sided prisms; brazilianite is wedge- or spear-shaped.
artwork:
  shape: point
  pattern: plain
  colours: ["#D3D955", "#9FAE33"]
