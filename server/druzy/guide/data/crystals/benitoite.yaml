name: Benitoite
aliases: []
summary: Barium titanium silicate
description: >-
  California's state gem comes in cuttable quality from one small deposit in San Benito County. Its
  flat, triangular blue crystals were taken for sapphires in 1907, and shine sky blue under
  short-wave ultraviolet.
colours: [blue, colourless, white]
chakra_tags: [third_eye]
intention_tags: [intuition, joy]
zodiac_signs: [virgo]
hardness_min: 6
hardness_max: 6.5
composition: BaTiSi₃O₉
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.64
specific_gravity_max: 3.68
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Collectors treasure it as the first mineral found with a symmetry that had been predicted only on
  paper.
care_tips: >-
  Cut stones scuff in rings and do better as pendants. On specimens, the white natrolite bed is the
  fragile part.
origins: [United States, Japan]
ethical_notes: ""
ethical_sources: []
treatments: [Specimens etched out of natrolite with acid]
imitations: []
similar_crystals:
  - slug: sapphire
    distinction: Sapphire is far harder, has less fire and never forms flat triangles.
  - slug: tanzanite
    distinction: Tanzanite leans violet and stays dark under ultraviolet light.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#3560CF", "#E8EDF6"]
