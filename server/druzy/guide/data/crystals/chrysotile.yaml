name: Chrysotile
aliases: [White asbestos, Serpentine asbestos]
summary: Asbestos form of serpentine
description: >-
  Silky, golden-white veins cross green serpentine and fray into fibres soft enough to spin. This is
  white asbestos, once woven into fireproof cloth and now banned in dozens of countries.
colours: [white, green, gold, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2.5
hardness_max: 3
composition: Mg₃Si₂O₅(OH)₄
streak: white
lustres: [silky]
transparencies: [translucent, opaque]
specific_gravity_min: 2.5
specific_gravity_max: 2.6
crystal_system: monoclinic
magnetism: none
variety_of: Serpentine
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  Inhaled fibres can cause cancer and lung disease decades later. Keep it sealed and away from
  children, and do not carry even tumbled pieces.
properties: >-
  Legend has Charlemagne astonishing guests by throwing an asbestos tablecloth on the fire to clean
  it.
care_tips: >-
  Look, but never pick at the fibres or open the box to dust it. Ask your local authority how to
  dispose of unwanted pieces.
origins: [Canada, Russia, Kazakhstan, Zimbabwe, Brazil]
ethical_notes: ""
ethical_sources: []
treatments: [Sealed with resin and polished]
imitations: []
similar_crystals:
  - slug: satin-spar
    distinction: >-
      Satin spar is rigid and never fluffy; if you see loose fibres, leave them alone.
  - slug: seraphinite
    distinction: Seraphinite has feathery silver plumes instead of straight, cross-fibred veins.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#5D7F4B", "#E9E5C8"]
