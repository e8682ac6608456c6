name: Moonstone
aliases: [White moonstone, Ceylon moonstone, Hecatolite]
summary: Feldspar with a floating glow
description: >-
  As it cooled, one feldspar separated into two, in layers fine enough to scatter light. The result
  is a white or blue glow that drifts beneath the surface as you move the stone.
colours: [white, colourless, grey, blue]
chakra_tags: [crown, third_eye, sacral]
intention_tags: [intuition, change, calm, love]
zodiac_signs: [cancer, libra, scorpio]
hardness_min: 6
hardness_max: 6.5
composition: (K,Na)AlSi₃O₈
streak: white
lustres: [vitreous, pearly]
transparencies: [translucent, transparent]
specific_gravity_min: 2.56
specific_gravity_max: 2.59
crystal_system: monoclinic
magnetism: none
variety_of: Orthoclase
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Indian tradition holds that it is solid moonlight, and it is still given to lovers and to anyone
  making a new start.
care_tips: >-
  Knocks open little centipede-shaped cracks, so it lasts longer in a pendant than in a ring. Skip
  ultrasonic cleaners.
origins: [Sri Lanka, India, Myanmar, Madagascar, Tanzania]
ethical_notes: ""
ethical_sources: []
treatments: [Given a dark backing to strengthen the glow]
imitations: ["Opalite glass, which glows all over and turns amber against the light"]
similar_crystals:
  - slug: opalite
    distinction: >-
      Opalite is flawless and evenly milky; moonstone has fine cracks and a glow that comes and
      goes.
  - slug: rainbow-moonstone
    distinction: >-
      Rainbow moonstone flashes sharper blue and other colours, and often has black specks.
  - slug: satin-spar
    distinction: >-
      Satin spar has a silky stripe of light and can be scratched with a fingernail.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#F1EFEA", "#B4CBEA"]
