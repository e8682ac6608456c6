name: Kinoite
aliases: []
summary: Calcium copper silicate
description: >-
  Specks of deep azure lie under a frosting of clear apophyllite in the classic pieces from
  Arizona's Christmas mine. It is named after Eusebio Kino, a Jesuit who mapped the region around
  1700.
colours: [blue]
chakra_tags: [throat]
intention_tags: [communication]
zodiac_signs: []
hardness_min: 2.5
hardness_max: 2.5
composition: Ca₂Cu₂Si₃O₁₀·2H₂O
streak: blue
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.13
specific_gravity_max: 3.19
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It is a copper mineral, so keep crumbs away from food and wash your hands after touching it.
properties: >-
  Like many blue stones it is assigned to honest speech, but scarcity is the real reason people seek
  it out.
care_tips: >-
  The blue is only a thin skin on the rock. Never scrub it, and store it face up with nothing
  touching the top.
origins: [United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: cavansite
    distinction: Cavansite forms distinct round rosettes on Indian zeolites.
  - slug: azurite
    distinction: Azurite is a darker, inkier blue and often comes with green malachite.
artwork:
  shape: cluster
  pattern: speckled
  colours: ["#1B74D1", "#DCECF7"]
