name: Epidote
aliases: [Pistacite]
summary: Calcium aluminium iron silicate
description: >-
  Its particular pistachio green is enough for geologists to name it at a glance. Good crystals are
  glossy, deeply grooved and so dark that they show green or brown only against the light.
colours: [green, black, yellow, brown]
chakra_tags: [heart]
intention_tags: [abundance, change]
zodiac_signs: [gemini]
hardness_min: 6
hardness_max: 7
composition: Ca₂(Al₂Fe)(Si₂O₇)(SiO₄)O(OH)
streak: grey
lustres: [vitreous, resinous]
transparencies: [translucent, transparent, opaque]
specific_gravity_min: 3.35
specific_gravity_max: 3.5
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Whatever you bring to it, generosity or grumbling, it is said to multiply.
care_tips: >-
  Brush along the grooves, never across them, as slender crystals snap under sideways pressure.
origins: [Pakistan, Peru, Austria, United States, Mali]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: green-tourmaline
    distinction: Tourmaline has a rounded triangular section and no flat cleavage.
  - slug: vesuvianite
    distinction: Vesuvianite prisms are square, while epidote's are flattened with slanting tips.
artwork:
  shape: blade
  pattern: striped
  colours: ["#4B6420", "#9DB13F"]
