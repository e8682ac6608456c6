name: Garnierite
aliases: [Noumeite, Green nickel ore]
summary: Green nickel ore
description: >-
  This is a miners' name for a mix of apple-green nickel silicates that fill cracks in tropically
  weathered rock. Jules Garnier found it in New Caledonia in the 1860s and started a nickel rush.
colours: [green]
chakra_tags: [heart]
intention_tags: [abundance, love]
zodiac_signs: [virgo]
hardness_min: 2
hardness_max: 4
composition: Mixed hydrous nickel magnesium silicates, such as (Ni,Mg)₃Si₂O₅(OH)₄
streak: green
lustres: [waxy, dull, greasy]
transparencies: [opaque, translucent]
specific_gravity_min: 2.2
specific_gravity_max: 3.2
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: caution
toxicity_note: >-
  Nickel can cause skin allergy, and its dust is a cancer risk if inhaled. Do not wear or sand it,
  and wash your hands.
properties: >-
  Shops present it as a charm for luck and self-worth, a reputation drawn mainly from its spring
  colour.
care_tips: >-
  Earthy pieces crumble if they are wetted and dried. Keep it boxed, away from heat, and off bare
  skin.
origins: [New Caledonia, Indonesia, Dominican Republic, Madagascar, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Stabilised with resin]
imitations: []
similar_crystals:
  - slug: chrysoprase
    distinction: Chrysoprase is evenly translucent and hard enough to scratch glass.
  - slug: green-moonstone
    distinction: >-
      Palm stones sold under both names are mostly harder, paler rock with only streaks of green.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#5FC08A", "#8A6B45"]
