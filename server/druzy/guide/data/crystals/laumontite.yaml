name: Laumontite
aliases: [Leonhardite]
summary: Fragile calcium zeolite
description: >-
  It leaves the ground as glassy prisms with slanted ends, then loses water to the air and turns
  chalky. Left on an open shelf, a fine specimen can end up as a heap of splinters.
colours: [white, colourless, pink]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 3.5
hardness_max: 4
composition: CaAl₂Si₄O₁₂·4H₂O
streak: white
lustres: [vitreous, pearly, dull]
transparencies: [opaque, translucent, transparent]
specific_gravity_min: 2.2
specific_gravity_max: 2.4
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: avoid
toxicity_rating: safe
toxicity_note: ""
properties: >-
  No tradition attaches to it, but keeping one intact for years is a point of pride among zeolite
  collectors.
care_tips: >-
  Seal it in an airtight box away from sun and radiators. Repeated wetting and drying only hurries
  the crumbling.
origins: [India, United States, France, Canada]
ethical_notes: ""
ethical_sources: []
treatments: [Soaked in dilute glue or lacquer to hold it together]
imitations: []
similar_crystals:
  - slug: scolecite
    distinction: >-
      Scolecite stays glassy in dry air and forms finer, harder needles.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#F4EDE2", "#E2C9B8"]
