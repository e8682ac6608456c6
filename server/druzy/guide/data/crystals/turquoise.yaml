name: Turquoise
aliases: [Firoza, Sleeping Beauty turquoise, Persian turquoise]
summary: Copper aluminium phosphate
description: >-
  It forms in dry country, where copper-bearing water seeps through weathered rock and leaves
  sky-blue veins and nuggets. Egyptians were mining it in Sinai some 5,000 years ago.
colours: [blue, green]
chakra_tags: [throat]
intention_tags: [protection, communication, calm]
zodiac_signs: [sagittarius, pisces]
hardness_min: 5
hardness_max: 6
composition: CuAl₆(PO₄)₄(OH)₈·4H₂O
streak: white
lustres: [waxy, dull]
transparencies: [opaque]
specific_gravity_min: 2.6
specific_gravity_max: 2.9
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Persian riders trusted it to save them from falls, and it is one of the four sacred stones of the
  Navajo.
care_tips: >-
  It drinks in sun cream, soap and skin oil and turns green for good, so take rings off before
  washing your hands.
origins: [United States, Iran, China, Mexico, Egypt]
ethical_notes: ""
ethical_sources: []
treatments: [Most is stabilised with resin, Waxed or dyed, Reconstituted from powder]
imitations:
  - Dyed howlite or magnesite, white inside a chip
  - Plastic "block" turquoise, which feels warm and light
similar_crystals:
  - slug: dyed-howlite
    distinction: Dyed howlite is softer and shows white in scratches and drill holes.
  - slug: chrysocolla
    distinction: Chrysocolla is usually softer and mingled with bright green malachite.
  - slug: variscite
    distinction: Variscite is mint to apple green and rarely reaches a true blue.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#3FC1C9", "#5A4330"]
