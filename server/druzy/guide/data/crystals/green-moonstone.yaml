name: Green moonstone
aliases: [Parrot green moonstone]
summary: Pale green feldspar
description: >-
  True green moonstone is a faintly celery-coloured feldspar from India with a floating white glow.
  Shops use the same name for a mottled Madagascan rock, said to be tinted by nickel, that has
  little or no sheen.
colours: [green, grey, yellow]
chakra_tags: [heart]
intention_tags: [calm, intuition]
zodiac_signs: [cancer, libra]
hardness_min: 6
hardness_max: 6.5
composition: (K,Na)AlSi₃O₈
streak: white
lustres: [vitreous, pearly]
transparencies: [translucent, opaque]
specific_gravity_min: 2.56
specific_gravity_max: 2.62
crystal_system: monoclinic
magnetism: none
variety_of: Orthoclase
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  The feldspar is harmless, but mottled pieces sold under this name may contain nickel. Avoid their
  dust and long skin contact.
properties: >-
  Moonstone's old tie to the lunar cycle is given a springtime reading here, as a stone of gentle
  fresh starts.
care_tips: >-
  Knocks open small stepped cracks inside it, so carry it in a pouch and clean it with a soft, damp
  cloth.
origins: [India, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Green cat's-eye glass, with one hard bright line"]
similar_crystals:
  - slug: garnierite
    distinction: True garnierite is a stronger apple green, with a waxy or earthy surface.
  - slug: prehnite
    distinction: Prehnite glows evenly but has no sheen that moves as you tilt it.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#AFC4A0", "#EEF3E4"]
