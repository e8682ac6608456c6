name: Garnet
aliases: [Red garnet]
summary: Group of hard silicate minerals
description: >-
  Garnets grow as ready-faceted balls with twelve or twenty-four faces, most often wine red but also
  orange and green. The name probably comes from the pomegranate, whose seeds they resemble.
colours: [red, brown, orange, green]
chakra_tags: [root, heart]
intention_tags: [energy, love, protection]
zodiac_signs: [capricorn, aquarius]
hardness_min: 6.5
hardness_max: 7.5
composition: (Fe,Mg,Mn,Ca)₃(Al,Fe,Cr)₂(SiO₄)₃
streak: white
lustres: [vitreous, resinous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 3.5
specific_gravity_max: 4.3
crystal_system: cubic
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Legend says that one lit Noah's ark, and travellers have long carried garnets in hope of a safe
  return.
care_tips: >-
  Warm soapy water suits modern pieces. Keep antique jewellery dry, because the stones are often
  backed with foil.
origins: [India, Madagascar, Tanzania, Brazil, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Cheap beads are sometimes dyed]
imitations: ["Red glass, which ignores a strong magnet", Glass topped with a thin slice of garnet]
similar_crystals:
  - slug: ruby
    distinction: Ruby usually glows red under UV, while red garnet stays dark.
  - slug: spinel
    distinction: Spinel forms octahedra and is not dragged along by a strong magnet.
artwork:
  shape: cubes
  pattern: plain
  colours: ["#7E1226", "#C23A4B"]
