name: Citrine
aliases:
  - Yellow quartz
  - Madeira citrine
  - Natural citrine
  - Heat-treated amethyst
  - Congo citrine
  - Kundalini citrine
summary: Yellow quartz
description: >-
  Natural citrine is scarce, and usually the pale, slightly smoky colour of white wine. The
  burnt-orange clusters with white bases that fill most shops began as amethyst and were baked in a
  kiln.
colours: [yellow, orange, gold, brown]
chakra_tags: [solar_plexus, sacral]
intention_tags: [abundance, joy, confidence, creativity]
zodiac_signs: [gemini, leo, aries]
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.65
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Shopkeepers call it the merchant's stone and keep a piece in the till for luck; it is also a
  November birthstone.
care_tips: >-
  Sunny as it looks, natural citrine can pale in a window. Kiln-heated clusters are brittle and drop
  points if scrubbed.
origins: [Brazil, Zambia, DR Congo, Madagascar, Bolivia]
ethical_notes: ""
ethical_sources: []
treatments: [Most is heated amethyst, Clear quartz irradiated and heated to yellow]
imitations: ["Yellow glass, with round bubbles", Synthetic quartz]
similar_crystals:
  - slug: honey-calcite
    distinction: Honey calcite breaks into slanted blocks and a steel pin scratches it.
  - slug: imperial-topaz
    distinction: Topaz is a third heavier and its crystals are grooved lengthways.
  - slug: golden-healer-quartz
    distinction: >-
      Golden healer's yellow lies in films and cracks instead of running through the crystal.
artwork:
  shape: point
  pattern: plain
  colours: ["#F3C94B", "#D4881C"]
