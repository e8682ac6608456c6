name: Gypsum
aliases: [Gypsum flower, Ram's horn gypsum, Rock gypsum]
summary: Hydrated calcium sulfate
description: >-
  Left behind wherever seas dry up, it is the mineral of selenite, alabaster and the plaster on your
  walls. On cave walls it curls out into flowers and ram's horns.
colours: [white, colourless, grey, brown]
chakra_tags: [crown]
intention_tags: [calm, clarity]
zodiac_signs: [taurus, cancer]
hardness_min: 2
hardness_max: 2
composition: CaSO₄·2H₂O
streak: white
lustres: [vitreous, pearly, silky]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 2.31
specific_gravity_max: 2.33
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The Greeks named its clear form after the moon, and it is still set about the house as a sign of
  peace.
care_tips: >-
  Water slowly dissolves the shine and a fingernail leaves a groove. Dust it with a clean make-up
  brush.
origins: [Mexico, Morocco, United States, Spain, Australia]
ethical_notes: >-
  The US Department of Labor reports child labour in gypsum production in Niger. The listing says
  nothing of crystal specimens.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: [Sometimes dyed]
imitations: []
similar_crystals:
  - slug: calcite
    distinction: Calcite is too hard to scratch with a fingernail.
  - slug: anhydrite
    distinction: Anhydrite is harder, heavier and breaks into square-cornered blocks.
artwork:
  shape: blade
  pattern: cloudy
  colours: ["#F5F2EA", "#D3CBB8"]
