name: Thunderegg
aliases: [Thunder egg, Lithophysa]
summary: Agate-filled rhyolite nodule
description: >-
  A warty brown ball on the outside, it saws open to show a star of agate, jasper or opal. The
  cavity tore open in cooling rhyolite and was filled later; Oregon made it the state rock in 1965.
colours: [brown, blue, grey, white]
chakra_tags: [root]
intention_tags: [grounding, protection]
zodiac_signs: [scorpio]
hardness_min: 6
hardness_max: 7
composition: Rhyolite shell around chalcedony, quartz or opal
streak: white
lustres: [dull, waxy, vitreous]
transparencies: [opaque, translucent]
specific_gravity_min: 2.4
specific_gravity_max: 2.65
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A story told in Oregon has rival thunder spirits hurling them between Mount Hood and Mount
  Jefferson.
care_tips: >-
  Have a whole one sawn, as a hammer shatters the picture, and keep the two halves together as a
  pair.
origins: [United States, Germany, Australia, Mexico, Poland]
ethical_notes: ""
ethical_sources: []
treatments: [Centres sometimes dyed, Cut faces lacquered in place of polishing]
imitations: []
similar_crystals:
  - slug: agate
    distinction: An ordinary agate nodule has a thin rind and a rounded, not star-shaped, filling.
  - slug: septarian
    distinction: Septarian has soft yellow calcite veins in grey mudstone.
artwork:
  shape: geode
  pattern: striped
  colours: ["#8A5E48", "#A9C2D6"]
