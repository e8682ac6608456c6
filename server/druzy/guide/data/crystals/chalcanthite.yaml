name: Chalcanthite
aliases: [Blue vitriol, Copper sulfate, Copper vitriol]
summary: Water-soluble copper sulfate
description: >-
  In nature it forms crusts and curling fibres on the walls of dry copper mines. The big, flawless,
  impossibly blue clusters on sale are nearly all grown from solution in a matter of days.
colours: [blue]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2.5
hardness_max: 2.5
composition: CuSO₄·5H₂O
streak: white
lustres: [vitreous, resinous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.12
specific_gravity_max: 2.3
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: avoid
toxicity_rating: toxic
toxicity_note: >-
  A soluble poison that looks like a boiled sweet. Never lick it, keep it from children and pets,
  and do not rinse it into drains or ponds.
properties: >-
  It is kept for its colour alone, and as a reminder of school chemistry lessons.
care_tips: >-
  Damp dissolves it and dry warmth turns it to pale powder, so seal it in a jar away from the sun.
origins: [Chile, United States, Spain, Poland]
ethical_notes: ""
ethical_sources: []
treatments: [Lacquered to keep it from drying out]
imitations: ["Laboratory-grown clusters on rock, sold as natural"]
similar_crystals:
  - slug: azurite
    distinction: >-
      Azurite is a darker, inkier blue and much heavier.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#1268E0", "#4FB0F7"]
