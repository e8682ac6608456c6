name: Stichtite
aliases: []
summary: Lilac magnesium chromium carbonate
description: >-
  A waxy, lilac to magenta mineral that forms as chromite alters inside serpentine. It was first
  found in western Tasmania and is named after Robert Sticht, a mine manager there.
colours: [purple, pink]
chakra_tags: [heart, crown]
intention_tags: [love, calm]
zodiac_signs: [virgo]
hardness_min: 1.5
hardness_max: 2
composition: Mg₆Cr₂CO₃(OH)₁₆·4H₂O
streak: white
lustres: [waxy, greasy, pearly]
transparencies: [opaque, translucent]
specific_gravity_min: 2.11
specific_gravity_max: 2.2
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Its serpentine host can contain asbestos fibres. Polished pieces may be held, but do not sand,
  drill or scrape it.
properties: >-
  Crystal lore offers it to people who live alone, as a companion said to soften a stubborn mood.
care_tips: >-
  It is barely harder than talc, so give it a padded pouch of its own and watch your nails when
  holding it.
origins: [Australia, South Africa, Russia]
ethical_notes: ""
ethical_sources: []
treatments: [Sealed with resin or wax]
imitations: []
similar_crystals:
  - slug: atlantisite
    distinction: Atlantisite is mostly green serpentine, with stichtite only as spots.
  - slug: sugilite
    distinction: Sugilite is much harder and cannot be marked with a coin.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#B06AB8", "#DDA8DA"]
