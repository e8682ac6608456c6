name: Ulexite
aliases: [TV stone, Television stone, TV rock]
summary: Fibre-optic borate mineral
description: >-
  Lay a polished slab on a page and the words seem to jump to its top face, piped up by natural
  optical fibres. It forms in dried desert lakes, more often as fluffy "cotton balls".
colours: [white, colourless]
chakra_tags: [third_eye]
intention_tags: [clarity, intuition]
zodiac_signs: [gemini]
hardness_min: 2.5
hardness_max: 2.5
composition: NaCaB₅O₆(OH)₆·5H₂O
streak: white
lustres: [silky, vitreous]
transparencies: [translucent, transparent]
specific_gravity_min: 1.95
specific_gravity_max: 1.96
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Borates are harmful if swallowed, and this one dissolves a little. Supervise children who play
  with it and have them wash their hands.
properties: >-
  Its optical trick has won it a name for second sight, and for seeing to the bottom of a problem.
care_tips: >-
  Moisture clouds the polished faces and spoils the picture, so hold it by the sides and store it
  airtight.
origins: [United States, Türkiye, Chile, Argentina]
ethical_notes: ""
ethical_sources: []
treatments: [Faces polished and sometimes lacquered]
imitations: ["Satin spar sold as TV stone, which gives a dimmer image"]
similar_crystals:
  - slug: satin-spar
    distinction: Satin spar is a little heavier and softer, and carries print less sharply.
  - slug: iceland-spar
    distinction: Iceland spar shows print twice instead of raising it to the surface.
artwork:
  shape: slice
  pattern: striped
  colours: ["#F6F5EE", "#D5D8D0"]
