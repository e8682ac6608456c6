name: Fuchsite
aliases: [Chrome mica, Green muscovite, Chromian muscovite, Green mica]
summary: Green chromium mica
description: >-
  Chromium tints this mica a shimmering mint green, and the same flakes give green aventurine its
  glitter. It is named after the German chemist Johann Nepomuk von Fuchs.
colours: [green]
chakra_tags: [heart]
intention_tags: [calm, joy]
zodiac_signs: [aquarius, libra]
hardness_min: 2
hardness_max: 3
composition: K(Al,Cr)₂(AlSi₃O₁₀)(OH)₂
streak: white
lustres: [pearly, vitreous, silky]
transparencies: [opaque, translucent]
specific_gravity_min: 2.8
specific_gravity_max: 2.9
crystal_system: monoclinic
magnetism: none
variety_of: Muscovite
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  People who look after everyone else are traditionally offered it, as a nudge to leave something
  for themselves.
care_tips: >-
  Raw pieces shed glitter, and soaking prises the layers apart. Sit it on a dish and dust it
  lightly.
origins: [Brazil, India, Zimbabwe, Russia]
ethical_notes: ""
ethical_sources: []
treatments: [Bound with resin for carving]
imitations: []
similar_crystals:
  - slug: green-aventurine
    distinction: Aventurine is mostly quartz, so it scratches glass and never flakes.
  - slug: ruby-in-fuchsite
    distinction: Ruby in fuchsite has hard pink spots, often rimmed with blue.
artwork:
  shape: slice
  pattern: speckled
  colours: ["#4FAE8A", "#C9EEDB"]
