name: Porphyry
aliases: [Imperial porphyry]
summary: Igneous rock dotted with crystals
description: >-
  Pale crystals grew slowly at depth, then the magma rose and froze around them. The purple kind
  came from one mountain in Egypt's desert and was reserved for Roman emperors.
colours: [purple, red, green, grey]
chakra_tags: [root]
intention_tags: [confidence, grounding]
zodiac_signs: []
hardness_min: 6
hardness_max: 7
composition: Feldspar crystals in fine-grained igneous rock
streak: white
lustres: [dull, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.5
specific_gravity_max: 2.9
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Byzantine heirs were born in a room lined with it, and it has signified authority and dignity ever
  since.
care_tips: >-
  It has survived two thousand years of weather and feet. Worry about the shelf beneath it, and wash
  it as you please.
origins: [Egypt, Italy, Greece, Sweden]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Painted plaster or speckled resin, warm to the touch"]
similar_crystals:
  - slug: rhyolite
    distinction: >-
      Rhyolite sold in shops has swirls and orbs rather than scattered, angular crystals.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#672A3F", "#E8CFD0"]
