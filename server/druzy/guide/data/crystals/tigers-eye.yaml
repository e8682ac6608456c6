name: Tiger's eye
aliases: [Tiger eye, Tigereye, Golden tiger's eye, Yellow tiger eye]
summary: Silky golden quartz
description: >-
  A band of light rolls across it, reflected from parallel fibres sealed in quartz. They began as
  blue crocidolite and largely rusted to gold; most of the world's supply is from South Africa's
  Northern Cape.
colours: [gold, brown, yellow]
chakra_tags: [solar_plexus, sacral]
intention_tags: [confidence, protection, abundance]
zodiac_signs: [leo, capricorn, gemini]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with altered amphibole fibres
streak: white
lustres: [silky, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.64
specific_gravity_max: 2.71
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Like other stones that seem to stare, it is worn to turn back the evil eye, and taken to
  interviews for courage.
care_tips: >-
  Polished pieces need only soap and water. Never saw or sand it dry, and pass over rough with loose
  fibres, which can be asbestos.
origins: [South Africa, Australia, Namibia]
ethical_notes: ""
ethical_sources: []
treatments: [Bleached to a honey colour, "Dyed green, pink or bright blue"]
imitations: ["Fibre-optic glass, which shows a honeycomb pattern from the side"]
similar_crystals:
  - slug: tiger-iron
    distinction: Tiger iron adds stripes of red jasper and metallic hematite.
  - slug: bronzite
    distinction: Bronzite glints in scattered flakes instead of one rolling band.
  - slug: pietersite
    distinction: Pietersite's fibres lie in jumbled patches, often with blue.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#C98F26", "#4E2F12"]
