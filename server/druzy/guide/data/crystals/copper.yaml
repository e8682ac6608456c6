name: Copper
aliases: [Native copper, Float copper]
summary: Native metal
description: >-
  One of the few metals found ready-made in the ground, it grows as branches, sheets and heavy
  lumps. People around Lake Superior were hammering it into tools more than 6,000 years ago.
colours: [orange, red, brown, green]
chakra_tags: [root, sacral]
intention_tags: [energy, love, abundance]
zodiac_signs: [taurus, sagittarius]
hardness_min: 2.5
hardness_max: 3
composition: Cu
streak: red
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 8.9
specific_gravity_max: 8.95
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  The green tarnish is made of copper salts, which are harmful if swallowed. Wash your hands after
  handling it.
properties: >-
  Alchemists gave it the sign of Venus, and makers of crystal wands believe it carries intention as
  it does current.
care_tips: >-
  Fingerprints darken into lasting marks, so hold bright pieces by the edges. Leave an old patina
  alone, as collectors value it.
origins: [United States, Kazakhstan, Russia, Bolivia, Australia]
ethical_notes: >-
  Copper from DR Congo is on the US Department of Labor's child labour list. That finding is about
  the mining industry there and says nothing of specimens from elsewhere.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: [Brightened with acid, Lacquered against tarnish]
imitations:
  - Splash copper, poured molten into smooth blobs
  - Knobbly clusters grown in plating tanks
similar_crystals:
  - slug: nickeline
    distinction: Nickeline is paler, harder and brittle, whereas copper bends and dents.
artwork:
  shape: cluster
  pattern: cloudy
  colours: ["#C8703E", "#4FA58C"]
