name: Dalmatian jasper
aliases: [Dalmatian stone, Dalmatian rock]
summary: Spotted feldspar and quartz rock
description: >-
  Despite the name it is a fine-grained igneous rock, made mostly of cream feldspar and quartz. The
  black spots, long sold as tourmaline, turned out to be the amphibole arfvedsonite.
colours: [white, black, brown]
chakra_tags: [root, sacral]
intention_tags: [joy, grounding]
zodiac_signs: [virgo, gemini]
hardness_min: 6
hardness_max: 7
composition: Feldspar and quartz with arfvedsonite
streak: white
lustres: [dull, vitreous, waxy]
transparencies: [opaque]
specific_gravity_min: 2.6
specific_gravity_max: 2.7
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Like the dog, it stands for loyalty and play, and is often given to people who take life too
  seriously.
care_tips: >-
  Wash it with mild soap and skip any oils, which sink into the pale ground and leave it looking
  yellow.
origins: [Mexico]
ethical_notes: ""
ethical_sources: []
treatments: [Sometimes dyed bright colours]
imitations: []
similar_crystals:
  - slug: kiwi-jasper
    distinction: Kiwi jasper has a mint-green ground and ragged, uneven flecks.
  - slug: leopard-skin-jasper
    distinction: Leopard skin jasper has ringed spots on a pink or tan ground.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#E9DDC1", "#211E1C"]
