name: Maw sit sit
aliases: [Jade-albite]
summary: Chromium-green rock from Myanmar
description: >-
  Brilliant green swirled with black, it is found only beside Myanmar's jadeite and was recognised
  as something different in 1963. Its chief green mineral, kosmochlor, was first known from
  meteorites.
colours: [green, black]
chakra_tags: [heart]
intention_tags: [energy, joy]
zodiac_signs: []
hardness_min: 6
hardness_max: 7
composition: Rock of kosmochlor, chromian jadeite and albite
streak: white
lustres: [vitreous, waxy, greasy]
transparencies: [opaque, translucent]
specific_gravity_min: 2.5
specific_gravity_max: 3.4
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Too newly named for old legends, it is recommended in crystal circles as a stone of good cheer.
care_tips: >-
  It wears nearly as well as jade, but its minerals differ in hardness, so abrasive polishes leave
  it pitted.
origins: [Myanmar]
ethical_notes: >-
  It comes from the jade district around Hpakant, whose mining firms Global Witness tied to
  generals, army companies and drug lords in a 2015 report on jade. In April 2021 the US sanctioned
  the state enterprise that oversees Myanmar's gem trade.
ethical_sources:
  - title: Global Witness, Lords of Jade
    url: https://doczz.net/doc/3212584/lords-of-jade---global-witness
  - title: Report on US sanctions against Myanma Gems Enterprise
    url: https://www.terrorismwatch.org/2021/04/us-sanctions-on-myanmar-gems-target-key.html
treatments: []
imitations: []
similar_crystals:
  - slug: jadeite
    distinction: >-
      Jadeite is more translucent and seldom has such bold black swirls.
  - slug: malachite
    distinction: >-
      Malachite is much softer and its bands are orderly rings.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#1FA34A", "#10231A"]
