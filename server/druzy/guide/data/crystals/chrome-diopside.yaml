name: Chrome diopside
aliases: [Chromian diopside, Russian diopside]
summary: Chromium-green pyroxene
description: >-
  The chromium that colours emerald gives this gem its deep forest green, with no treatment needed.
  Most comes from Inagli in Siberia, and it is cut small because large stones look almost black.
colours: [green]
chakra_tags: [heart]
intention_tags: [love, creativity]
zodiac_signs: [virgo]
hardness_min: 5.5
hardness_max: 6.5
composition: CaMgSi₂O₆ with chromium
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.22
specific_gravity_max: 3.38
crystal_system: monoclinic
magnetism: none
variety_of: Diopside
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Prospectors follow its grains towards diamonds, while crystal lore ties it to a love of learning
  and of wild places.
care_tips: >-
  Facet edges wear down in an everyday ring. Earrings and pendants stay crisp for years.
origins: [Russia, Pakistan, Finland, South Africa]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Green glass, which shows no doubling of the back facets"]
similar_crystals:
  - slug: emerald
    distinction: Emerald is bluer, harder and usually more included.
  - slug: tsavorite
    distinction: Tsavorite is brighter and its back facets never look doubled.
artwork:
  shape: column
  pattern: plain
  colours: ["#178A3C", "#0A4420"]
