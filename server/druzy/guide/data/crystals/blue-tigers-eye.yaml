name: Blue tiger's eye
aliases: [Hawk's eye, Falcon's eye, Blue tiger eye]
summary: Silky blue-grey quartz
description: >-
  This is tiger's eye before it rusts. Parallel fibres of blue crocidolite, sealed inside quartz,
  send a steely band of light gliding across the stone as you tilt it.
colours: [blue, grey, black, gold]
chakra_tags: [third_eye, throat]
intention_tags: [clarity, protection, calm]
zodiac_signs: [sagittarius, capricorn]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with crocidolite fibres
streak: white
lustres: [silky, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.64
specific_gravity_max: 2.71
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Its blue fibres are unaltered asbestos, locked in quartz. Polished stones are fine to wear, but
  avoid rough with loose fibres and never grind it dry.
properties: >-
  Named for a bird of prey's sight, it is a traveller's charm believed to help its owner see the
  wider picture.
care_tips: >-
  A film of grease blurs the moving band, so buff it with a spectacle cloth and view it under a
  single light.
origins: [South Africa, Namibia, Australia]
ethical_notes: ""
ethical_sources: []
treatments: [Bright blue pieces are bleached and dyed]
imitations: ["Fibre-optic glass, with an unnaturally sharp, even band"]
similar_crystals:
  - slug: pietersite
    distinction: Pietersite's fibres swirl in broken patches instead of lying in straight bands.
  - slug: labradorite
    distinction: Labradorite flashes in broad sheets and has no silky grain.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#1D2E45", "#5C87A8"]
