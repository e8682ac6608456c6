name: Vivianite
aliases: [Blue iron earth]
summary: Light-sensitive iron phosphate
description: >-
  Almost colourless when first unearthed, it turns bottle green, then blue, then black as light
  oxidises its iron. It grows in ore veins and also in bogs, fossil shells and buried bones.
colours: [green, blue, black]
chakra_tags: [heart]
intention_tags: [calm, change]
zodiac_signs: []
hardness_min: 1.5
hardness_max: 2
composition: Fe₃(PO₄)₂·8H₂O
streak: blue
lustres: [vitreous, pearly, dull]
transparencies: [transparent, translucent]
specific_gravity_min: 2.68
specific_gravity_max: 2.68
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: avoid
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A crystal that changes by being looked at has become, for some, an emblem of accepting that
  nothing lasts.
care_tips: >-
  Darkening cannot be reversed, so keep it in a closed box between viewings. The blades bend and
  split very easily.
origins: [Bolivia, Brazil, Cameroon, Ukraine, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: ludlamite
    distinction: Ludlamite is harder and stays apple green, in stubby wedges.
  - slug: green-kyanite
    distinction: Green kyanite is paler and much too hard for a fingernail.
artwork:
  shape: blade
  pattern: plain
  colours: ["#137A66", "#173F73"]
