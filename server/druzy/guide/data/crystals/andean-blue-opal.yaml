name: Andean blue opal
aliases: [Peruvian blue opal, Blue opal, Andean opal]
summary: Blue-green common opal
description: >-
  Minute specks of copper minerals tint this Peruvian opal the colour of a shallow sea. It has no
  rainbow flash, and cutters often leave in black ferns or tan rock to make a little landscape.
colours: [blue, green]
chakra_tags: [throat, heart]
intention_tags: [calm, communication, sleep]
zodiac_signs: [taurus, pisces]
hardness_min: 5.5
hardness_max: 6
composition: SiO₂·nH₂O
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2
specific_gravity_max: 2.2
crystal_system: amorphous
magnetism: none
variety_of: Opal
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Often described as a gift of Pachamama, the Andean earth mother, it is kept for easy, unhurried
  conversation.
care_tips: >-
  It can turn cloudy as it dries out, so keep it clear of radiators and hot display lamps.
origins: [Peru]
ethical_notes: ""
ethical_sources: []
treatments: [Pale opal dyed blue, Stabilised with resin]
imitations: ["Dyed chalcedony, which is heavier"]
similar_crystals:
  - slug: gem-silica
    distinction: Gem silica is harder and about a quarter heavier for its size.
  - slug: larimar
    distinction: Larimar is more opaque, with a network of white lines.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#63C7CC", "#C4EBE3"]
