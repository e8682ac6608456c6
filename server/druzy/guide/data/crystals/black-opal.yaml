name: Black opal
aliases: [Lightning Ridge opal, Australian black opal]
summary: Precious opal with a dark body
description: >-
  Orderly stacks of tiny silica spheres split light into colour, and a naturally dark background
  makes it burn all the brighter. Most comes from Lightning Ridge, New South Wales, in nodules that
  miners call nobbies.
colours: [black, multicolour, blue, green]
chakra_tags: [root, crown]
intention_tags: [creativity, intuition, protection]
zodiac_signs: [libra, scorpio]
hardness_min: 5.5
hardness_max: 6.5
composition: SiO₂·nH₂O
streak: white
lustres: [vitreous, waxy]
transparencies: [translucent, opaque]
specific_gravity_min: 1.98
specific_gravity_max: 2.25
crystal_system: amorphous
magnetism: none
variety_of: Opal
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Whatever is whispered about other opals, the black kind is reputed to bring its owner good
  fortune.
care_tips: >-
  Check the side for a glue line before washing, since water fogs doublets and triplets. Sudden heat
  can craze even a solid stone.
origins: [Australia, United States, Ethiopia]
ethical_notes: ""
ethical_sources: []
treatments:
  - Pale Ethiopian opal smoked or dyed black
  - Thin slices backed to make doublets and triplets
imitations: ["Synthetic opal, with a lizard-skin pattern under a lens", Foil in glass or resin]
similar_crystals:
  - slug: boulder-opal
    distinction: >-
      Boulder opal has brown ironstone on the back; black opal has grey or black common opal.
  - slug: ethiopian-opal
    distinction: >-
      Smoked Ethiopian opal feels tacky to a damp finger and often glows red-brown against a torch.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#131B3D", "#25D0A5"]
