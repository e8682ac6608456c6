name: Pinolite
aliases: [Pinolith, Pinolite jasper]
summary: Magnesite patterned like pine nuts
description: >-
  White magnesite crystals shaped like pine nuts lie scattered in a ground darkened by graphite. It
  is quarried in the Austrian Alps, where it has long decorated churches.
colours: [white, grey, black]
chakra_tags: [crown, root]
intention_tags: [calm, grounding]
zodiac_signs: []
hardness_min: 3.5
hardness_max: 4.5
composition: Rock of magnesite with dolomite and graphite
streak: white
lustres: [vitreous, dull, pearly]
transparencies: [opaque]
specific_gravity_min: 2.9
specific_gravity_max: 3
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its black and white pattern is taken, in recent lore, as an invitation to see both sides.
care_tips: >-
  It is often labelled jasper but scratches almost as readily as marble. Store it in cloth and wash
  it briefly.
origins: [Austria, Canada]
ethical_notes: ""
ethical_sources: []
treatments: [Resin-sealed for polishing]
imitations: []
similar_crystals:
  - slug: snowflake-obsidian
    distinction: >-
      Snowflake obsidian is glassy, with round grey tufts in place of pointed white grains.
  - slug: chrysanthemum-stone
    distinction: >-
      Chrysanthemum stone has a few large flowers rather than an all-over scatter.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#45474B", "#F3F1EB"]
