name: Blue amber
aliases: [Dominican blue amber, Sumatran blue amber]
summary: Fluorescent fossil resin
description: >-
  Look through it and it is honey brown; lay it on something dark in sunshine and the surface swims
  with petrol blue. The colour is fluorescence, and it all but vanishes under indoor lamps.
colours: [blue, brown, gold]
chakra_tags: [throat, solar_plexus]
intention_tags: [calm, protection]
zodiac_signs: [leo, aquarius]
hardness_min: 2
hardness_max: 2.5
composition: Fossil resin with fluorescent hydrocarbons
streak: white
lustres: [resinous]
transparencies: [transparent, translucent]
specific_gravity_min: 1.03
specific_gravity_max: 1.1
crystal_system: amorphous
magnetism: none
variety_of: Amber
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It is worn as a luck charm, with the hidden blue taken as a sign that there is more to anyone than
  first appears.
care_tips: >-
  Take it into the sun to admire, then put it away, as long exposure ages the surface. Hand
  sanitiser spoils the polish.
origins: [Dominican Republic, Indonesia, Mexico]
ethical_notes: ""
ethical_sources: []
treatments: [Backed with black to strengthen the blue]
imitations: ["Tinted plastic, which stays blue when light shines through it"]
similar_crystals:
  - slug: amber
    distinction: >-
      Ordinary amber stays golden in sunlight and turns bluish only under an ultraviolet lamp.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#2F74B8", "#B87822"]
