name: Star ruby
aliases: [Asteriated ruby]
summary: Ruby with a six-rayed star
description: >-
  Fine needles of rutile lie in three directions inside the ruby, and a domed cut gathers their
  reflections into a star. Indian stones are mostly opaque and plum coloured; translucent reds are
  rare.
colours: [red, purple, pink]
chakra_tags: [root, heart]
intention_tags: [confidence, protection, love]
zodiac_signs: [leo, cancer]
hardness_min: 9
hardness_max: 9
composition: Al₂O₃
streak: white
lustres: [vitreous, silky]
transparencies: [opaque, translucent]
specific_gravity_min: 3.97
specific_gravity_max: 4.05
crystal_system: trigonal
magnetism: none
variety_of: Corundum
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Indian astrology gives ruby to the sun, and a star within it is held to be an especially lucky
  sign.
care_tips: >-
  View it by one torch or direct sun, as diffuse light hides the rays. A greasy fingerprint is
  enough to blur them.
origins: [India, Myanmar, Sri Lanka, Vietnam]
ethical_notes: >-
  Myanmar's rubies appear on a US government list of goods made with child and forced labour (2023
  data). It does not treat star stones separately, so ask for the country of origin.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: [Filled with lead glass, Star induced by titanium diffusion]
imitations: ["Synthetic star ruby, with rays so sharp that they look painted"]
similar_crystals:
  - slug: almandine
    distinction: Star garnet is darker, often shows four rays and is drawn to a strong magnet.
  - slug: star-sapphire
    distinction: The same gem is called star sapphire in any colour but red.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#9C1F48", "#F6D5DF"]
