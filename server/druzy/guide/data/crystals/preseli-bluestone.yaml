name: Preseli bluestone
aliases: [Stonehenge bluestone, Spotted dolerite, Preselite]
summary: Welsh spotted dolerite
description: >-
  About 5,000 years ago, pillars of this rock travelled some 225 kilometres from west Wales to
  Stonehenge. Grey when weathered, it polishes to a deep blue-green with starry white spots.
colours: [green, grey, blue, white]
chakra_tags: [root, throat]
intention_tags: [grounding, intuition, protection]
zodiac_signs: []
hardness_min: 5.5
hardness_max: 6.5
composition: Dolerite of altered plagioclase and pyroxene
streak: white
lustres: [dull, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.9
specific_gravity_max: 3
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Medieval legend has Merlin raising Stonehenge by magic, and pieces are carried today as a link
  with the ancestors.
care_tips: >-
  Wet a rough piece to see its colour; millennia of Welsh rain have shown that water does it no
  harm.
origins: [United Kingdom]
ethical_notes: >-
  The national park authority in Pembrokeshire has warned that bluestone is being taken illegally
  from protected outcrops such as Carn Menyn, destroying archaeological evidence. Ask a seller
  where, and with whose permission, it was collected.
ethical_sources:
  - title: BBC News on the removal of protected Preseli bluestone
    url: https://www.bbc.com/news/uk-wales-south-west-wales-35599524
treatments: []
imitations: []
similar_crystals:
  - slug: kambaba-jasper
    distinction: >-
      Kambaba has dark swirling eyes on green, where bluestone has ragged white spots.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#3F5A58", "#DDE3DA"]
