name: Lazurite
aliases: []
summary: The blue mineral in lapis
description: >-
  Trios of sulfur atoms, caged in its framework, make the blue of lapis lazuli. Now and then it has
  room to grow by itself, as twelve-sided crystals in snow-white marble.
colours: [blue]
chakra_tags: [third_eye, throat]
intention_tags: [intuition, clarity]
zodiac_signs: [sagittarius]
hardness_min: 5
hardness_max: 5.5
composition: (Na,Ca)₈(Al₆Si₆O₂₄)(SO₄,S,Cl)₂
streak: blue
lustres: [dull, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.38
specific_gravity_max: 2.45
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It borrows the old reputation of lapis as a stone of truth and of the night sky.
care_tips: >-
  Acid destroys the colour and releases a rotten-egg smell, so never use vinegar to clear away the
  marble.
origins: [Afghanistan, Russia, Chile]
ethical_notes: >-
  Most crystals come from Afghanistan's lapis mines, which Global Witness reported in 2016 were
  earning the Taliban and other armed groups as much as US$20 million a year.
ethical_sources:
  - title: Global Witness on Afghanistan's lapis mines
    url: https://www.globalwitness.org/en-gb/campaigns/afghanistan/
treatments: [Oiled to darken the blue]
imitations: [Lapis ground into crystal shapes and glued into marble]
similar_crystals:
  - slug: sodalite
    distinction: >-
      Sodalite is a little translucent at the edges and its powder is white.
  - slug: lazulite
    distinction: >-
      Lazulite is heavier and glassier, and forms pointed wedges in place of rounded twelve-sided
      crystals.
artwork:
  shape: cluster
  pattern: speckled
  colours: ["#1B3BB5", "#F1F1EE"]
