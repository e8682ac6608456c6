name: Orange calcite
aliases: [Mexican orange calcite]
summary: Orange calcium carbonate
description: >-
  Chunks of it look good enough to eat, like orange sorbet, thanks to a trace of iron oxide. Most is
  quarried in Mexico, and a lamp behind it sets the whole piece glowing.
colours: [orange, yellow]
chakra_tags: [sacral, solar_plexus]
intention_tags: [creativity, joy, energy]
zodiac_signs: [cancer, leo]
hardness_min: 3
hardness_max: 3
composition: CaCO₃
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.71
specific_gravity_max: 2.71
crystal_system: trigonal
magnetism: none
variety_of: Calcite
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Artists and writers keep it on the desk, in the belief that it coaxes back playfulness when ideas
  dry up.
care_tips: >-
  Quartz will bruise it in a shared bowl, leaving white marks. In a candle holder use an LED, as
  flames can crack it.
origins: [Mexico, Madagascar, Pakistan]
ethical_notes: ""
ethical_sources: []
treatments: [Acid-washed for a glossy surface, Waxed or oiled]
imitations: []
similar_crystals:
  - slug: carnelian
    distinction: >-
      Carnelian is redder and so hard that a knife slides off it.
  - slug: honey-calcite
    distinction: >-
      Honey calcite is clearer and browner, with visible internal planes.
  - slug: citrine
    distinction: >-
      Citrine is transparent, scratches glass and forms six-sided points.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#F7962B", "#FDD08A"]
