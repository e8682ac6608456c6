name: Fluorite
aliases: [Fluorspar, Green fluorite, Purple fluorite, Yellow fluorite]
summary: Calcium fluoride
description: >-
  It grows in crisp cubes of almost any colour, often with one shade boxed inside another. Some
  glows violet in ultraviolet light, and the word fluorescence was coined from its name.
colours: [purple, green, blue, yellow]
chakra_tags: [third_eye, heart]
intention_tags: [clarity, calm, intuition]
zodiac_signs: [capricorn, pisces]
hardness_min: 4
hardness_max: 4
composition: CaF₂
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.17
specific_gravity_max: 3.19
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Nicknamed the genius stone, it is kept on desks in the belief that it puts muddled thoughts in
  order.
care_tips: >-
  A short drop or hot water can split it, and some greens and blues fade in sun. Never clean it with
  acid, which can release a dangerous gas.
origins: [China, Mexico, United Kingdom, Namibia, Mongolia]
ethical_notes: >-
  Fluorspar from Mongolia is on the US Department of Labor's list of goods produced with child
  labour. The entry does not distinguish specimens from industrial ore.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments:
  - Oiled to look glossier
  - Irradiated to deepen colour
  - Most loose octahedra are cleaved by hand
imitations: ["Coloured glass, with bubbles and no flat internal cracks"]
similar_crystals:
  - slug: amethyst
    distinction: Amethyst forms six-sided points and scratches glass; fluorite does neither.
  - slug: calcite
    distinction: Calcite splits into leaning blocks and doubles print seen through it.
  - slug: apatite
    distinction: Apatite grows as six-sided prisms and is hard enough to scratch fluorite.
artwork:
  shape: cubes
  pattern: cloudy
  colours: ["#7B4FC0", "#5CCFA8"]
