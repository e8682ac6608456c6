name: Soapstone
aliases: [Steatite, Soaprock]
summary: Soft talc-rich rock
description: >-
  Talc gives this rock its slippery feel and lets it be carved with a penknife. It also stores heat
  without cracking, which is why Vikings cooked in it and Finns still build stoves from it.
colours: [grey, green, brown, pink]
chakra_tags: []
intention_tags: [calm, creativity]
zodiac_signs: [sagittarius]
hardness_min: 1
hardness_max: 3
composition: Talc with chlorite, carbonates and amphiboles
streak: white
lustres: [greasy, waxy, dull]
transparencies: [opaque]
specific_gravity_min: 2.7
specific_gravity_max: 3
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Some deposits contain asbestos fibres, and talc dust harms the lungs. Finished carvings are fine
  to handle; work it wet and wear a respirator.
properties: >-
  Egyptians glazed it to make scarab amulets, which they wore as signs of rebirth and good fortune.
care_tips: >-
  Light scuffs vanish under a dab of mineral oil or wax. Take off rings before you pick up a
  carving.
origins: [Brazil, India, China, Finland, Canada]
ethical_notes: ""
ethical_sources: []
treatments: [Oiled or waxed to darken it, Carvings often dyed]
imitations: ["Cast resin, which is lighter and shows a mould line"]
similar_crystals:
  - slug: serpentine
    distinction: Serpentine is too hard for a fingernail and lacks the soapy feel.
  - slug: alabaster
    distinction: Alabaster lets more light through and feels dry instead of slippery.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#93A08E", "#C9BFA8"]
