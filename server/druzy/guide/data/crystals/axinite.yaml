name: Axinite
aliases: [Ferro-axinite, Manganaxinite]
summary: Calcium aluminium borosilicate
description: >-
  Its glassy, clove-brown crystals thin to an edge like an axe head, hence the name. Hold a clear
  one to the light and turn it to catch flashes of violet and olive.
colours: [brown, purple, grey]
chakra_tags: [root]
intention_tags: [grounding, change]
zodiac_signs: [aries]
hardness_min: 6.5
hardness_max: 7
composition: Ca₂(Fe,Mn)Al₂BSi₄O₁₅(OH)
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.18
specific_gravity_max: 3.37
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Crystal writers suggest it for taking upheaval in your stride and cutting loose from old habits.
care_tips: >-
  The knife-thin edges chip and can nick a finger. Wash it by swishing it in water, holding the
  base.
origins: [France, Russia, Pakistan, Peru, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: titanite
    distinction: Titanite's wedges are softer, usually greener, and show far more fire.
  - slug: smoky-quartz
    distinction: Smoky quartz has six-sided points and no violet flash.
artwork:
  shape: blade
  pattern: plain
  colours: ["#7B5548", "#6A4A78"]
