name: Variscite
aliases: [Utahlite, Lucinite]
summary: Green aluminium phosphate
description: >-
  Mint to apple-green nodules left by phosphate-rich water in aluminous rock. Classic slices from
  Fairfield, Utah, are ringed and webbed with yellow crandallite.
colours: [green]
chakra_tags: [heart]
intention_tags: [calm, joy]
zodiac_signs: [taurus, gemini, scorpio]
hardness_min: 3.5
hardness_max: 4.5
composition: AlPO₄·2H₂O
streak: white
lustres: [waxy, vitreous, dull]
transparencies: [opaque, translucent]
specific_gravity_min: 2.5
specific_gravity_max: 2.61
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It is sometimes called the true worry stone, and thumbed in the belief that it brings the mind
  back to the present.
care_tips: >-
  Being porous, it stains with lotion and dislikes hot water. Wipe it after wearing and store it in
  cloth.
origins: [United States, Australia, Spain, Brazil]
ethical_notes: ""
ethical_sources: []
treatments: [Stabilised with resin]
imitations: [Dyed "sea sediment jasper" sold under this name]
similar_crystals:
  - slug: turquoise
    distinction: Turquoise is bluer and a little harder and heavier.
  - slug: chrysoprase
    distinction: Chrysoprase is more translucent and scratches glass.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#62C48E", "#C9B070"]
