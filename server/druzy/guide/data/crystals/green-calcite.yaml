name: Green calcite
aliases: [Emerald calcite, Pistachio calcite]
summary: Green calcium carbonate
description: >-
  Mexican quarries yield it in chunks the colour of lime sorbet. The wet, waxy look of shop pieces
  comes from a quick dip in acid, which melts the rough edges away.
colours: [green, white]
chakra_tags: [heart]
intention_tags: [calm, change, abundance]
zodiac_signs: [cancer, virgo]
hardness_min: 3
hardness_max: 3
composition: CaCO₃
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent]
specific_gravity_min: 2.71
specific_gravity_max: 2.71
crystal_system: trigonal
magnetism: none
variety_of: Calcite
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It is believed to loosen stale habits, and some gardeners set a piece among their seedlings for
  luck.
care_tips: >-
  A coin can scratch it, so keep it out of the tumble bowl. Wipe spills off at once, especially
  fruit juice.
origins: [Mexico, Brazil, Madagascar, Pakistan]
ethical_notes: ""
ethical_sources: []
treatments: [Acid-dipped for a smooth gloss, Waxed]
imitations: []
similar_crystals:
  - slug: fluorite
    distinction: Green fluorite is glassier, heavier and will scratch calcite.
  - slug: prehnite
    distinction: Prehnite resists a steel pin and often holds dark needles.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#9BD6A0", "#E1F5DC"]
