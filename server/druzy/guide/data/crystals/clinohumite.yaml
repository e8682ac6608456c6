name: Clinohumite
aliases: [Titanclinohumite]
summary: Orange magnesium silicate
description: >-
  First noticed as grains in limestone blocks thrown out by Vesuvius, it became a gem only when
  clear, marmalade-orange crystals came out of the Pamir Mountains in the 1980s.
colours: [orange, yellow, brown, red]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 6
hardness_max: 6
composition: (Mg,Fe)₉(SiO₄)₄(F,OH)₂
streak: white
lustres: [vitreous, resinous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.17
specific_gravity_max: 3.35
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Rare-gem collectors prize any clean stone over a couple of carats, as most are small and full of
  veils.
care_tips: >-
  Internal flaws can spread in an ultrasonic bath. Wipe it by hand, and keep acids off the white
  marble matrix.
origins: [Tajikistan, Russia, Tanzania, Italy, Pakistan]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: spessartine
    distinction: Spessartine is harder, heavier and pulled by a strong magnet.
  - slug: hessonite
    distinction: Hessonite looks treacly inside and never doubles its back facets.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#EE8A1E", "#B5480F"]
