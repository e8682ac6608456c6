name: Moqui marble
aliases: [Moqui ball, Shaman stone, Moki marble, Navajo cherry]
summary: Iron-shelled sandstone ball
description: >-
  Groundwater wrapped a shell of iron around a core of sand, and erosion rolled the balls out of
  Utah's Navajo Sandstone. Scientists study them to understand similar spherules on Mars.
colours: [brown, black]
chakra_tags: [root]
intention_tags: [grounding, protection]
zodiac_signs: [aries, capricorn]
hardness_min: 5
hardness_max: 7
composition: Quartz sandstone in a shell of hematite and goethite
streak: brown
lustres: [dull, metallic]
transparencies: [opaque]
specific_gravity_min: 2.4
specific_gravity_max: 3.5
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  New Age custom uses them in pairs, a smooth one and a ridged one, with one held in each hand for
  balance.
care_tips: >-
  If the shell is cracked, water gets into the sandy heart and loosens it. A dry brush is the safer
  choice.
origins: [United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: meteorite
    distinction: >-
      Meteorites are much heavier, attract a magnet and are almost never round.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#56392A", "#93694A"]
