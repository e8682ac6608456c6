name: Charoite
aliases: [Charoitite]
summary: Swirling purple silicate
description: >-
  Its violet fibres swirl like marbled paper, so vividly that early buyers suspected a fake. It is
  known from just one place, the Murun massif in Siberia, and was not formally described until 1978.
colours: [purple, white, black]
chakra_tags: [crown, third_eye, heart]
intention_tags: [change, intuition, protection]
zodiac_signs: [scorpio, sagittarius]
hardness_min: 5
hardness_max: 6
composition: K(Ca,Na)₂Si₄O₁₀(OH,F)·H₂O
streak: white
lustres: [silky, pearly, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.54
specific_gravity_max: 2.58
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It is fibrous, and some rough includes slightly radioactive minerals. Polished pieces are fine to
  handle, but avoid cutting dust.
properties: >-
  Called a stone of transformation, it is chosen by people facing a change that frightens them.
care_tips: >-
  Ultrasonic cleaners and steam can open it along the fibres, so stay with a soft, damp cloth.
origins: [Russia]
ethical_notes: ""
ethical_sources: []
treatments: [Porous pieces filled with wax or resin]
imitations: ["Dyed stone beads, which lack the silky swirls"]
similar_crystals:
  - slug: sugilite
    distinction: Sugilite is a more even, grainy purple with no pearly fibres.
  - slug: lepidolite
    distinction: Lepidolite sparkles in flakes and is much softer.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#7D45B0", "#DCC6EE"]
