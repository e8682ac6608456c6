name: Annabergite
aliases: [Nickel bloom, Cabrerite]
summary: Hydrated nickel arsenate
description: >-
  Miners knew this apple-green crust as a sign of nickel ore beneath. It is named after Annaberg in
  Saxony, but its rare, glittering little blades come mostly from Lavrion in Greece.
colours: [green, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 1.5
hardness_max: 2.5
composition: Ni₃(AsO₄)₂·8H₂O
streak: green
lustres: [vitreous, pearly, dull]
transparencies: [transparent, translucent]
specific_gravity_min: 3
specific_gravity_max: 3.1
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  It contains arsenic and nickel and powders at a touch. Use gloves and keep it sealed, out of
  children's reach.
properties: >-
  Micromount collectors pair it with erythrite, its shocking-pink cobalt twin.
care_tips: >-
  Even a paintbrush bruises the crystals, so let a closed box do the work of keeping dust off.
origins: [Greece, Germany, Canada, Spain]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: garnierite
    distinction: >-
      Garnierite comes as solid, waxy masses that take a polish, not thin powdery coatings.
artwork:
  shape: cluster
  pattern: speckled
  colours: ["#7CCB5E", "#D4EBB8"]
