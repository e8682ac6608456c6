name: Pumice
aliases: [Pumice stone]
summary: Volcanic glass foam
description: >-
  Gas-charged magma froths like shaken champagne and freezes in mid-air. The result is so full of
  bubbles that it floats, and rafts of it drift across whole oceans after eruptions.
colours: [white, grey, brown]
chakra_tags: []
intention_tags: [calm, change]
zodiac_signs: []
hardness_min: 5
hardness_max: 6
composition: Frothy silica-rich volcanic glass
streak: white
lustres: [dull, silky]
transparencies: [opaque]
specific_gravity_min: 0.25
specific_gravity_max: 0.9
crystal_system: amorphous
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The rock that will not sink is a natural token of resilience, and of taking things lightly.
care_tips: >-
  It is an abrasive, so never store it against polished stones. After a wash, allow it days to dry
  through.
origins: [Italy, Greece, Türkiye, United States, New Zealand]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Foamed glass or plastic bath blocks, with uniform holes"]
similar_crystals:
  - slug: lava-stone
    distinction: >-
      Lava stone is dark, has thicker walls between its holes and sinks.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#DEDAD0", "#9E998E"]
