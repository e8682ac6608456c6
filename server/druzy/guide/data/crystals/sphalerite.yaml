name: Sphalerite
aliases: [Zinc blende, Blende, Black jack, Cleiophane, Marmatite]
summary: Zinc sulfide
description: >-
  The chief ore of zinc runs from black to clear honey, and when faceted it has over three times the
  fire of diamond. Its name means deceiver, as miners kept taking it for lead ore.
colours: [brown, black, yellow, red]
chakra_tags: [root, sacral]
intention_tags: [grounding, energy]
zodiac_signs: [gemini]
hardness_min: 3.5
hardness_max: 4
composition: (Zn,Fe)S
streak: brown
lustres: [resinous, adamantine, metallic]
transparencies: [opaque, translucent, transparent]
specific_gravity_min: 3.9
specific_gravity_max: 4.2
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It often holds cadmium and grows with lead ore. Wash your hands after handling, and keep it from
  acids, which release poisonous gas.
properties: >-
  Turning its tricky reputation around, modern lore says that it helps its keeper tell truth from
  flattery.
care_tips: >-
  It cleaves in six directions, so even a short fall is serious. Treat cut stones as display gems
  only.
origins: [Spain, United States, Peru, Mexico, China]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: galena
    distinction: Galena is lead grey, nearly twice as heavy and breaks into cubes.
  - slug: cassiterite
    distinction: Cassiterite scratches glass and has much more heft.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#4A2C18", "#D98A24"]
