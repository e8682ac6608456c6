name: Indigo gabbro
aliases: [Mystic merlinite]
summary: Mottled dark igneous rock
description: >-
  Magma cooling slowly underground gave its crystals time to grow into this patchwork of black
  pyroxene and lilac-grey feldspar. The indigo is subtle, and shows best when wet or polished.
colours: [black, grey, purple]
chakra_tags: [third_eye, root]
intention_tags: [intuition, grounding, change]
zodiac_signs: [gemini, scorpio]
hardness_min: 5.5
hardness_max: 6.5
composition: Plagioclase and pyroxene with minor magnetite
streak: grey
lustres: [vitreous, dull]
transparencies: [opaque]
specific_gravity_min: 2.8
specific_gravity_max: 3.1
crystal_system: mixed
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its mingled light and dark have made it popular for shadow work, the practice of facing what you
  hide from yourself.
care_tips: >-
  Hot water strips the wax that deepens its colour, so wash it cool and buff it with a dry cloth.
origins: [Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: [Usually waxed]
imitations: []
similar_crystals:
  - slug: larvikite
    distinction: Larvikite flashes silver-blue as it moves; gabbro's patches stay flat.
  - slug: snowflake-obsidian
    distinction: Snowflake obsidian is glassy and lighter, with round grey rosettes.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#26242E", "#8A83A8"]
