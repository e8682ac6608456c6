name: Jadeite
aliases: [Imperial jade, Burmese jade, Fei cui, Lavender jade]
summary: Sodium pyroxene, the rarer jade
description: >-
  The harder, glassier jade forms under great pressure where ocean floor sinks into the mantle. It
  comes in white, lavender and russet, but translucent chromium green can cost more than diamond.
colours: [green, white, purple, orange]
chakra_tags: [heart]
intention_tags: [abundance, protection, love]
zodiac_signs: [taurus, libra]
hardness_min: 6.5
hardness_max: 7
composition: NaAlSi₂O₆
streak: white
lustres: [vitreous, greasy, waxy]
transparencies: [translucent, opaque]
specific_gravity_min: 3.24
specific_gravity_max: 3.43
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The Maya saw breath and young maize in it, and placed a bead in the mouths of their dead.
care_tips: >-
  Resin-filled pieces turn yellow with heat and harsh cleaners. Without a laboratory report, assume
  yours is one and use only mild soap.
origins: [Myanmar, Guatemala, Japan, Russia, Kazakhstan]
ethical_notes: >-
  Global Witness has linked Myanmar's Hpakant mines to military figures and drug lords, and a waste
  dump collapse there killed over 100 jade pickers in November 2015. The US sanctioned the state gem
  enterprise in April 2021.
ethical_sources:
  - title: Global Witness, Lords of Jade (2015)
    url: https://doczz.net/doc/3212584/lords-of-jade---global-witness
  - title: Report on US sanctions against Myanma Gems Enterprise (2021)
    url: https://www.terrorismwatch.org/2021/04/us-sanctions-on-myanmar-gems-target-key.html
treatments: [Often bleached and impregnated with resin, Dyed green or lavender, Waxed]
imitations: ["Dyed quartzite, with colour between the grains", Glass]
similar_crystals:
  - slug: nephrite
    distinction: Nephrite is oilier and fibrous, where jadeite is glassy, grainy and heavier.
  - slug: maw-sit-sit
    distinction: Maw sit sit is opaque, with black swirls through a vivid green.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#1FAF6B", "#DDF2E0"]
