name: Green aventurine
aliases: [Aventurine, Aventurine quartz, Indian jade, Adventurine]
summary: Quartz rock with green mica
description: >-
  Flakes of chromium mica scattered through quartzite supply both the colour and the faint glitter.
  Oddly, it is named after a Venetian glass that was discovered a ventura, by chance.
colours: [green]
chakra_tags: [heart]
intention_tags: [abundance, confidence, calm]
zodiac_signs: [taurus, virgo, libra]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with fuchsite
streak: white
lustres: [vitreous, waxy]
transparencies: [translucent, opaque]
specific_gravity_min: 2.64
specific_gravity_max: 2.69
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Reputedly the luckiest of stones, it gets slipped into wallets and carried to interviews and card
  games.
care_tips: >-
  It stands up to life in a pocket and needs only soap and water. If the green runs or fades, it was
  dyed.
origins: [India, Brazil, Zimbabwe, Russia]
ethical_notes: ""
ethical_sources: []
treatments: [Pale pieces are sometimes dyed]
imitations: ["Green goldstone glass, with dense, even glitter"]
similar_crystals:
  - slug: jade
    distinction: Jade has no sparkle under a torch and feels heavier.
  - slug: amazonite
    distinction: Amazonite is bluer and streaked with white.
  - slug: fuchsite
    distinction: Fuchsite is soft and leaves glitter on your fingers.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#4FA372", "#BFE8CC"]
