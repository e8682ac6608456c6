name: White agate
aliases: [Peace agate, Snow agate]
summary: Milky white chalcedony
description: >-
  Agate with no iron or other pigment to colour it, so its fine quartz fibres simply scatter the
  light. A torch behind the stone often reveals ghostly bands of white on white.
colours: [white, grey]
chakra_tags: [crown]
intention_tags: [calm, clarity]
zodiac_signs: [gemini]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  In Italy and around the Mediterranean, milk-white beads of it were a customary charm for new
  mothers.
care_tips: >-
  It absorbs dye readily, so keep it away from ink, hair colour and damp, brightly coloured cord.
origins: [India, Brazil, Madagascar, Uruguay]
ethical_notes: >-
  A 2003 study of Gujarat's agate workshops found that silica dust reached some 60,000 other
  workers, relatives and neighbours as well as the grinders. Trial dust controls were 93% effective.
ethical_sources:
  - title: Silica dust in Gujarat's agate workshops
    url: https://www.ncbi.nlm.nih.gov/books/NBK11750/box/A8996/?report=objectonly
treatments: [Sometimes bleached or heated to whiten it]
imitations: ["Milk glass, with bubbles and no banding"]
similar_crystals:
  - slug: milky-quartz
    distinction: Milky quartz is glassier, with internal cracks instead of soft bands.
  - slug: howlite
    distinction: Howlite is opaque, grey-veined and soft enough to scratch with steel.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#F7F6F2", "#DADCDD"]
