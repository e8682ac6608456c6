name: Moldavite
aliases: [Vltavin, Bouteille stone, Czech tektite]
summary: Green meteorite-impact glass
description: >-
  An asteroid struck southern Germany nearly 15 million years ago and splashed molten ground as far
  as Bohemia. Groundwater then etched the green drops with their deep wrinkles.
colours: [green, brown]
chakra_tags: [heart, third_eye]
intention_tags: [change, intuition, energy]
zodiac_signs: [scorpio]
hardness_min: 5
hardness_max: 5.5
composition: Silica-rich glass with aluminium oxide
streak: white
lustres: [vitreous, dull]
transparencies: [transparent, translucent]
specific_gravity_min: 2.32
specific_gravity_max: 2.38
crystal_system: amorphous
magnetism: none
variety_of: Tektite
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It has a reputation for turning lives upside down, and some owners half-seriously blame it for
  break-ups and new jobs.
care_tips: >-
  The thin ridges chip like any glass, and chips cut its value. Wrap it singly and avoid sudden
  heat.
origins: [Czechia, Germany, Austria]
ethical_notes: >-
  Czech Radio reports that rising prices have drawn illegal diggers to South Bohemia. They leave
  pits up to four metres deep, threaten forest trees and sell on the black market. Legal mines also
  operate, so ask where a piece was dug.
ethical_sources:
  - title: Czech Radio on illegal moldavite mining in South Bohemia
    url: https://english.radio.cz/south-bohemia-faces-growing-wave-illegal-moldavite-miners-8706463
treatments: []
imitations:
  - Moulded green glass, too glossy and too regular in shape and texture
  - Faceted glass without the wiry threads of melted silica
similar_crystals:
  - slug: tektite
    distinction: >-
      Other tektites look black, showing brown only at thin edges.
  - slug: peridot
    distinction: >-
      Peridot is a brighter lime, is heavier and has no bubbles or swirls.
  - slug: andara-glass
    distinction: >-
      Andara comes in big, smooth, shiny chunks with no etched skin.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#6B8A32", "#2F4719"]
