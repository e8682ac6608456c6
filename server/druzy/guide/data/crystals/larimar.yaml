name: Larimar
aliases: [Blue pectolite, Dolphin stone, Stefilia's stone, Atlantis stone]
summary: Sea-blue pectolite
description: >-
  Its pattern is sunlight on the floor of a shallow sea. It comes from one patch of volcanic hills
  in the Dominican Republic, and its name joins a girl's, Larissa, to the Spanish for sea.
colours: [blue, white, green]
chakra_tags: [throat, heart]
intention_tags: [calm, communication]
zodiac_signs: [leo, pisces]
hardness_min: 4.5
hardness_max: 5
composition: NaCa₂Si₃O₈(OH)
streak: white
lustres: [silky, vitreous]
transparencies: [opaque, translucent]
specific_gravity_min: 2.7
specific_gravity_max: 2.9
crystal_system: triclinic
magnetism: none
variety_of: Pectolite
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  New Age writers linked it with lost Atlantis, and it is worn in the hope of cooler tempers and
  kinder words.
care_tips: >-
  Months on a bright sill can pale the blue. Despite its looks, take it off before swimming.
origins: [Dominican Republic]
ethical_notes: ""
ethical_sources: []
treatments: [Resin-stabilised when crumbly]
imitations:
  - Glass or ceramic with a blurred or repeating pattern
  - Dyed quartz or agate sold as larimar quartz
similar_crystals:
  - slug: amazonite
    distinction: >-
      Amazonite is greener and harder, with straight white streaks in place of a rippling net.
  - slug: caribbean-calcite
    distinction: >-
      Caribbean calcite has tan bands, is much softer and fizzes in acid.
  - slug: turquoise
    distinction: >-
      Turquoise has dark veins and a flat colour without larimar's silky depth.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#6CC7E3", "#F4FCFD"]
