name: Chrysoprase
aliases: [Australian jade, Chrysophrase]
summary: Nickel-green chalcedony
description: >-
  Nickel gives this chalcedony the juicy green of a cooking apple. Frederick the Great loved it
  enough to have snuffboxes made from Silesian stone; today the best comes from Queensland.
colours: [green]
chakra_tags: [heart]
intention_tags: [joy, love, abundance]
zodiac_signs: [taurus, libra, gemini]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with nickel
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A medieval tale claimed that it could make a thief invisible; now it is given for optimism and new
  love.
care_tips: >-
  Sun and heat dry it out and weaken the green, so store it somewhere cool and dark between
  wearings.
origins: [Australia, Tanzania, Indonesia, Brazil, Poland]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Dyed green agate, which is darker and bluer", Green glass]
similar_crystals:
  - slug: jadeite
    distinction: Jadeite is heavier and shows a felted or grainy texture under a lens.
  - slug: green-aventurine
    distinction: Green aventurine is grainy and glints with mica.
  - slug: green-onyx
    distinction: Green onyx is a uniform, dyed bottle green with no brown matrix.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#66CF98", "#B9EBCB"]
