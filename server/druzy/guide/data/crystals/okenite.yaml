name: Okenite
aliases: []
summary: Furry white calcium silicate
description: >-
  It sits inside Indian basalt geodes like a litter of cotton-wool balls. The fur is made of real
  crystals, so thin that they bend, and everybody who sees it wants to stroke it.
colours: [white]
chakra_tags: [crown]
intention_tags: [calm]
zodiac_signs: [virgo, sagittarius]
hardness_min: 4.5
hardness_max: 5
composition: Ca₁₀Si₁₈O₄₆·18H₂O
streak: white
lustres: [silky, pearly, vitreous]
transparencies: [translucent]
specific_gravity_min: 2.28
specific_gravity_max: 2.33
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: caution
toxicity_note: >-
  The fibres are fine enough to prick skin, and broken ones should not be inhaled. Keep it away from
  faces.
properties: >-
  Its softness has made it a modern emblem of going easy on yourself.
care_tips: >-
  Do not pet it: one touch flattens the fibres for ever. A covered box keeps off both dust and
  visitors.
origins: [India, Greenland, Faroe Islands]
ethical_notes: ""
ethical_sources: []
treatments: [Dyed in bright colours that never occur naturally]
imitations: []
similar_crystals:
  - slug: mesolite
    distinction: >-
      Mesolite has long, stiff, separate needles rather than dense fur.
  - slug: gyrolite
    distinction: >-
      Gyrolite balls are firm and built of tiny plates.
artwork:
  shape: botryoidal
  pattern: cloudy
  colours: ["#FEFEFC", "#E2E1DA"]
