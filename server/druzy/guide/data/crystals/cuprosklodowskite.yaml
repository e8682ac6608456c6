name: Cuprosklodowskite
aliases: []
summary: Copper uranium silicate
description: >-
  Its acid-green needles line cavities in weathered uranium ore. It was first mistaken for a copper
  version of sklodowskite, which honours Marie Skłodowska-Curie.
colours: [green, yellow]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 4
hardness_max: 4
composition: Cu(UO₂)₂(SiO₃OH)₂·6H₂O
streak: yellow
lustres: [vitreous, silky, dull]
transparencies: [translucent, transparent]
specific_gravity_min: 3.8
specific_gravity_max: 3.9
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: unknown
toxicity_rating: toxic
toxicity_note: >-
  It is strongly radioactive and gives off radon. Wear gloves, never inhale its fibres and keep it
  far from children.
properties: >-
  No tradition uses it, and it belongs only with collectors who are equipped for radioactive
  minerals.
care_tips: >-
  Leave it in a sealed, labelled box in a ventilated place where nobody sleeps or works. Never brush
  or blow on the needles.
origins: [DR Congo, Czechia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: torbernite
    distinction: Torbernite, also radioactive, forms square plates rather than needles.
  - slug: uranophane
    distinction: Uranophane needles are lemon yellow, without the grass-green cast.
artwork:
  shape: cluster
  pattern: striped
  colours: ["#6CCB2E", "#C5E84A"]
