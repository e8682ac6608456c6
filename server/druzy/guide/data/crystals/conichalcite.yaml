name: Conichalcite
aliases: [Higginsite]
summary: Calcium copper arsenate
description: >-
  Grass-green beads and mossy crusts of it spread over rusty rock where copper ore has weathered.
  The name joins the Greek words for powder and copper.
colours: [green, yellow]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 4.5
hardness_max: 4.5
composition: CaCu(AsO₄)(OH)
streak: green
lustres: [vitreous, greasy]
transparencies: [translucent, opaque]
specific_gravity_min: 4.3
specific_gravity_max: 4.4
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  Arsenic makes up over a quarter of its weight. Handle it little, make no dust, wash your hands and
  keep it from children and pets.
properties: >-
  It has no old folklore; collectors buy it for the shock of fresh green against brown iron oxide.
care_tips: >-
  The rusty base sheds crumbs, so give it a lidded box and lift the box rather than the stone.
origins: [Mexico, United States, Namibia, Spain, Greece]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: malachite
    distinction: Malachite is a deeper, bluer green and often banded or velvety.
  - slug: adamite
    distinction: Adamite forms larger glassy wedges, and yellowish ones often glow green under UV.
artwork:
  shape: botryoidal
  pattern: speckled
  colours: ["#5DB53C", "#8A5A2B"]
