name: Augite
aliases: [Fassaite]
summary: Common dark pyroxene
description: >-
  Much of the darkness in basalt and gabbro is augite, on the Moon as well as on Earth. Volcanoes
  such as Stromboli and Etna throw out its stubby, eight-sided crystals ready formed.
colours: [black, green, brown]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5.5
hardness_max: 6
composition: (Ca,Na)(Mg,Fe,Al)(Si,Al)₂O₆
streak: grey
lustres: [vitreous, resinous, dull]
transparencies: [translucent, opaque]
specific_gravity_min: 3.19
specific_gravity_max: 3.56
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A complete crystal picked from volcanic ash is a favourite first find among field collectors.
care_tips: >-
  Loose crystals stand up to a scrub, but the ashy rock around them may fall apart if left to soak.
origins: [Italy, Czechia, Germany, Canada, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: hornblende
    distinction: >-
      Hornblende is longer and cleaves at about 60° and 120°; augite breaks almost square.
artwork:
  shape: column
  pattern: plain
  colours: ["#2C332B", "#141713"]
