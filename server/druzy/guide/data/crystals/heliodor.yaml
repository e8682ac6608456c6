name: Heliodor
aliases: [Golden beryl, Yellow beryl]
summary: Yellow beryl
description: >-
  Iron gives this sister of aquamarine its lemon-to-honey colour. The name, Greek for gift of the
  sun, was coined to market crystals found in Namibia around 1910.
colours: [yellow, gold, green]
chakra_tags: [solar_plexus]
intention_tags: [confidence, joy, energy]
zodiac_signs: [leo]
hardness_min: 7.5
hardness_max: 8
composition: Be₃Al₂Si₆O₁₈
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.67
specific_gravity_max: 2.78
crystal_system: hexagonal
magnetism: none
variety_of: Beryl
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  True to its name, it is worn for optimism and is said to suit people who have to lead with warmth.
care_tips: >-
  It is hard enough for daily wear, but have it unset before any repair, as a jeweller's torch can
  drive off the yellow.
origins: [Brazil, Ukraine, Namibia, Madagascar, Russia]
ethical_notes: ""
ethical_sources: []
treatments: [Often made by irradiating pale beryl]
imitations: [Yellow glass or synthetic spinel]
similar_crystals:
  - slug: citrine
    distinction: >-
      Citrine crystals taper to a point, while heliodor makes long columns lined lengthwise.
  - slug: chrysoberyl
    distinction: Chrysoberyl is brighter and over a third heavier.
artwork:
  shape: column
  pattern: plain
  colours: ["#EBCB3B", "#F8EFA0"]
