name: Dioptase
aliases: [Copper emerald, Achirite]
summary: Emerald-green copper silicate
description: >-
  When crystals from Kazakhstan reached Russia in the late 1700s, they were hailed as emeralds until
  someone tested their hardness. It forms where copper ore weathers in dry country.
colours: [green, blue]
chakra_tags: [heart]
intention_tags: [love, change]
zodiac_signs: [scorpio, sagittarius]
hardness_min: 5
hardness_max: 5
composition: CuSiO₃·H₂O
streak: green
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.28
specific_gravity_max: 3.35
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  The dust is harmful because of its copper. Do not grind it, and wash your hands after handling
  crumbly pieces.
properties: >-
  In crystal circles it is the stone of forgiveness, kept by people trying to lay down an old
  grudge.
care_tips: >-
  An ultrasonic cleaner will shatter it along its cleavages. Use a soft brush, and lift it by the
  rock it sits on.
origins: [Namibia, Kazakhstan, Republic of the Congo, DR Congo]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: emerald
    distinction: Emerald grows in longer six-sided columns, and a steel blade cannot scratch it.
  - slug: uvarovite
    distinction: Uvarovite forms tinier, rounder crystals in a grassier green.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#008F72", "#0BC7A0"]
