name: Bloodstone
aliases: [Heliotrope, Blood jasper, Indian bloodstone]
summary: Green chalcedony with red spots
description: >-
  Forest-green chalcedony spattered with red iron oxide, most of it from western India. It has long
  been a favourite for signet rings and seals, as it carves crisply and lets go of hot wax.
colours: [green, red]
chakra_tags: [root, heart]
intention_tags: [confidence, energy, grounding, protection]
zodiac_signs: [aries, pisces]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent, opaque]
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
  Medieval legend saw the blood of Christ in its spots, and soldiers are said to have carried it for
  courage.
care_tips: >-
  It shrugs off pocket wear and soapy water. Work a soft brush into an engraved seal to keep the
  design sharp.
origins: [India, Brazil, Australia, Madagascar, China]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: [Green glass with red swirls instead of spots]
similar_crystals:
  - slug: dragon-blood-stone
    distinction: Dragon blood stone is a lighter, grainy pistachio green with broad red patches.
  - slug: moss-agate
    distinction: Moss agate has green strands floating in a clear or milky base.
  - slug: green-jasper
    distinction: Green jasper lacks the scattered scarlet drops.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#1F4A38", "#B5222A"]
