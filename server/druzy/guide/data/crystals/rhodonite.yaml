name: Rhodonite
aliases: [Fowlerite, Orletz]
summary: Pink manganese silicate
description: >-
  Rose pink crossed by inky veins, where the manganese has oxidised along cracks. Russian workshops
  carved blocks from the Urals into vases, columns and even an empress's tomb.
colours: [pink, black, red]
chakra_tags: [heart]
intention_tags: [love, calm]
zodiac_signs: [taurus]
hardness_min: 5.5
hardness_max: 6.5
composition: CaMn₄Si₅O₁₅
streak: white
lustres: [vitreous, pearly, dull]
transparencies: [opaque, translucent]
specific_gravity_min: 3.4
specific_gravity_max: 3.76
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Custom offers it as a peace token after a quarrel, when it is said to help both sides forgive.
care_tips: >-
  Dry it promptly after a rinse and do not leave it in the garden, where weather slowly blackens the
  pink.
origins: [Russia, Australia, Madagascar, Brazil, Peru]
ethical_notes: ""
ethical_sources: []
treatments: [Waxed or resin-filled]
imitations: []
similar_crystals:
  - slug: rhodochrosite
    distinction: Rhodochrosite is banded with white, and a steel point scratches it easily.
  - slug: thulite
    distinction: Thulite is mottled with white or grey and has no black network.
  - slug: pink-opal
    distinction: Pink opal is a creamier pastel and feels much lighter.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#D9718A", "#26202A"]
