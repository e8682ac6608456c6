name: Datolite
aliases: [Datholite, Botryolite]
summary: Calcium boron silicate hydroxide
description: >-
  It usually makes glassy, many-faced crystals with the faintest green tint. In Michigan it also
  forms cauliflower-like nodules that slice open to show pink, orange or white porcelain.
colours: [green, colourless, white, pink]
chakra_tags: [third_eye, solar_plexus]
intention_tags: [clarity, change]
zodiac_signs: [aries]
hardness_min: 5
hardness_max: 5.5
composition: CaB(SiO₄)(OH)
streak: white
lustres: [vitreous, resinous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 2.96
specific_gravity_max: 3
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Students of crystal lore know it as a memory stone, said to bring back small forgotten details.
care_tips: >-
  Plain water is fine, but descaler and other acids turn its surface to jelly.
origins: [Russia, United States, Mexico, Norway]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: prehnite
    distinction: Prehnite grows in rounded crusts, while green datolite has sharp, flat faces.
  - slug: apophyllite
    distinction: Apophyllite is square in outline and pearly where it has split.
artwork:
  shape: cluster
  pattern: cloudy
  colours: ["#CDE6BC", "#F2F7E8"]
