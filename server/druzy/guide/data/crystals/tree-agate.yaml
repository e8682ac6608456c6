name: Tree agate
aliases: [Green tree agate]
summary: White chalcedony with green branches
description: >-
  Opaque white chalcedony sprigged with green, like foliage seen against snow. The leaves are
  iron-bearing silicates such as chlorite, and nothing in it was ever a plant.
colours: [white, green]
chakra_tags: [heart]
intention_tags: [abundance, calm, grounding]
zodiac_signs: [taurus, virgo]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with green silicate inclusions
streak: white
lustres: [waxy, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Plant lovers tuck a piece among the roots as a charm for slow, steady growth.
care_tips: >-
  It can sit in a plant pot without harm; scrub the green spots now and then, as they are softer and
  trap soil.
origins: [India, Brazil]
ethical_notes: >-
  In Khambhat, a centre of Indian agate cutting, a 2010 study confirmed silicosis in 85 of 123
  workers. All were already suspected cases, so that is not the rate across the trade.
ethical_sources:
  - title: Silicosis among agate workers in Khambhat (Lung India, 2010)
    url: http://pubmedcentralcanada.ca/pmcc/articles/PMC2988173/
treatments: [Green occasionally boosted with dye]
imitations: []
similar_crystals:
  - slug: moss-agate
    distinction: >-
      Moss agate is see-through between its green strands, while tree agate is solid white.
  - slug: dendritic-agate
    distinction: Dendritic agate has black or brown ferns in a translucent ground.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#F3F3EC", "#3E7D47"]
