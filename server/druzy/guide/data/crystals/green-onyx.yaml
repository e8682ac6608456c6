name: Green onyx
aliases: [Green agate, Dyed green chalcedony]
summary: Chalcedony dyed green
description: >-
  The jeweller's green onyx is grey chalcedony stained a deep, even green, traditionally with
  chromium salts. Banded bowls and chess sets sold by the same name are a much softer calcite.
colours: [green]
chakra_tags: [heart]
intention_tags: [calm, communication]
zodiac_signs: [virgo, gemini]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with colouring agent
streak: white
lustres: [vitreous, waxy]
transparencies: [translucent]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Indian astrology offers it as an affordable stand-in for emerald, the gem of Mercury and quick
  wits.
care_tips: >-
  Bleach, solvents and long soaks can leave the colour patchy. A quick wipe after wearing is enough.
origins: [India, Brazil]
ethical_notes: >-
  Doctors have documented silicosis among the workers who grind agate, the raw material for green
  onyx, in Khambhat, India. Their study did not single out this stone.
ethical_sources:
  - title: Silicosis among agate workers in Khambhat (Lung India, 2010)
    url: http://pubmedcentralcanada.ca/pmcc/articles/PMC2988173/
treatments: [Almost always dyed]
imitations: ["Green glass, with bubbles or swirl marks"]
similar_crystals:
  - slug: chrysoprase
    distinction: Chrysoprase is a lighter, less uniform apple green, often with brown rock attached.
  - slug: banded-calcite
    distinction: Banded calcite has cream and brown layers, and a steel pin scratches it.
  - slug: emerald
    distinction: Emerald is clearer and visibly flawed, not evenly misty.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#0C8558", "#3DB887"]
