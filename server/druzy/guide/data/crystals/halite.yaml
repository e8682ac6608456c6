name: Halite
aliases: [Rock salt, Blue halite, Pink halite]
summary: Natural sodium chloride
description: >-
  This is common salt as it grows in the ground, in clear cubes that often have stepped, hollow
  faces. Salt-loving microbes tint some pink, and natural radiation turns a rare few inky blue.
colours: [colourless, white, pink, blue]
chakra_tags: [heart, crown]
intention_tags: [protection, clarity]
zodiac_signs: [cancer, pisces]
hardness_min: 2
hardness_max: 2.5
composition: NaCl
streak: white
lustres: [vitreous, greasy]
transparencies: [transparent, translucent]
specific_gravity_min: 2.16
specific_gravity_max: 2.17
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: caution
toxicity_note: >-
  It is safe to touch, but specimens are not food, and pets that lick it can get salt poisoning.
properties: >-
  From Shinto shrines to European doorsteps, salt has been scattered to purify a place and keep bad
  luck out.
care_tips: >-
  Even damp fingers round its corners. Seal it in a box with silica gel, and shade the pink and blue
  kinds.
origins: [United States, Poland, Germany, Pakistan]
ethical_notes: >-
  Salt from Afghanistan, Bangladesh, Cambodia and Niger is listed for child labour by the US
  Department of Labor. The listing is for salt in general, not mineral specimens.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: [Sometimes dyed]
imitations: [Crusts grown on twigs or wire in brine]
similar_crystals:
  - slug: sylvite
    distinction: Sylvite is slightly lighter, and a knife grooves it without raising much powder.
  - slug: fluorite
    distinction: >-
      Fluorite is heavier, and its cubes break across the corners instead of into smaller cubes.
  - slug: calcite
    distinction: Calcite fragments lean to one side, where halite's are square.
artwork:
  shape: cubes
  pattern: cloudy
  colours: ["#F6C9CF", "#FDF4F2"]
