name: Emerald
aliases: [Panna, Smaragd, Trapiche emerald]
summary: Green beryl
description: >-
  A trace of chromium or vanadium gives beryl this green, which Egypt was mining by Cleopatra's day.
  Almost every stone holds a tangle of flaws that jewellers politely call its garden.
colours: [green]
chakra_tags: [heart]
intention_tags: [love, abundance, intuition]
zodiac_signs: [taurus, gemini, cancer]
hardness_min: 7.5
hardness_max: 8
composition: Be₃Al₂Si₆O₁₈
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 2.67
specific_gravity_max: 2.78
crystal_system: hexagonal
magnetism: none
variety_of: Beryl
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Medieval writers held that it kept lovers faithful and that one laid under the tongue revealed the
  future.
care_tips: >-
  Assume that it has been oiled. Hot water, steam and ultrasonic cleaners draw the oil out and make
  the cracks show.
origins: [Colombia, Zambia, Brazil, Ethiopia, Afghanistan]
ethical_notes: >-
  Colombian emeralds appear on the US Department of Labor's list of goods produced with child
  labour, as do gems in general from Zambia. No particular mine or dealer is identified.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: [Usually oiled or filled with resin, Cheap beads and rough often dyed]
imitations:
  - Laboratory-grown emerald
  - Green glass, with round bubbles
  - Doublets with a green glue layer, visible from the side
similar_crystals:
  - slug: green-tourmaline
    distinction: >-
      Tourmaline crystals are three-sided and grooved; emerald's are six-sided with flat ends.
  - slug: fluorite
    distinction: Green fluorite is easily marked by steel and grows in cubes.
  - slug: chrome-diopside
    distinction: Chrome diopside is cleaner inside, heavier and shows doubled facets.
artwork:
  shape: column
  pattern: cloudy
  colours: ["#0E9F62", "#6FD8A4"]
