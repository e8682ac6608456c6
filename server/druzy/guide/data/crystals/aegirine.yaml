name: Aegirine
aliases: [Acmite, Aegirite]
summary: Sodium iron pyroxene
description: >-
  Glossy green-black spears, first described from Norway and named after Ægir, the Norse god of the
  sea. The finest now come from Mount Malosa in Malawi, bristling out of cream feldspar.
colours: [black, green, brown]
chakra_tags: [root]
intention_tags: [protection, confidence]
zodiac_signs: [taurus, pisces]
hardness_min: 6
hardness_max: 6
composition: NaFeSi₂O₆
streak: grey
lustres: [vitreous, resinous]
transparencies: [translucent, opaque]
specific_gravity_min: 3.5
specific_gravity_max: 3.6
crystal_system: monoclinic
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Believed to stiffen resolve, it is carried by people who want to hold their own in hostile
  company.
care_tips: >-
  Long crystals snap across their width, so lay them flat on padding and never lift a cluster by
  one.
origins: [Malawi, Canada, Russia, Norway, Greenland]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: black-tourmaline
    distinction: >-
      Black tourmaline is a rounded triangle end-on; aegirine is flatter and often tapers to a
      spike.
artwork:
  shape: blade
  pattern: plain
  colours: ["#1F2B24", "#0B0F0D"]
