name: Himalayan salt
aliases: [Pink salt, Himalayan pink salt, Himalayan rock salt, Salt lamp]
summary: Pink rock salt
description: >-
  It is mined in Pakistan's Salt Range, well south of the Himalayas, from the bed of a sea that
  dried up over 500 million years ago. Specks of iron oxide make it pink.
colours: [pink, orange, white]
chakra_tags: [heart]
intention_tags: [calm, protection]
zodiac_signs: [cancer]
hardness_min: 2
hardness_max: 2.5
composition: NaCl with traces of iron oxide
streak: white
lustres: [vitreous, greasy, dull]
transparencies: [translucent]
specific_gravity_min: 2.16
specific_gravity_max: 2.2
crystal_system: cubic
magnetism: none
variety_of: Halite
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It is safe to touch, but cats and dogs can get salt poisoning from licking it. Keep it out of
  their reach.
properties: >-
  Salt is an old housewarming gift, and the lamps are kept in the belief that they make a room feel
  settled.
care_tips: >-
  It weeps brine in humid weather. Stand it on a saucer, and unplug a lamp at once if the fitting
  gets wet.
origins: [Pakistan]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Tinted glass or plastic lamps, which never feel damp"]
similar_crystals:
  - slug: orange-calcite
    distinction: Orange calcite is waxier, stays dry in damp air and resists a fingernail.
  - slug: rose-quartz
    distinction: Rose quartz is a cooler pink and scratches glass.
artwork:
  shape: cubes
  pattern: cloudy
  colours: ["#F2A083", "#FCE0D2"]
