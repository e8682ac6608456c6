name: Kambaba jasper
aliases: [Crocodile jasper, Kambaba stone, Kabamba jasper, Eldarite, Crocodile stone]
summary: Green volcanic rock with dark orbs
description: >-
  Black eyes peer out of swampy green, like crocodiles in a river. It is widely sold as fossil
  algae, but under the microscope it proves to be a volcanic rock with whorls of amphibole needles.
colours: [green, black]
chakra_tags: [heart, root]
intention_tags: [calm, sleep, grounding]
zodiac_signs: [taurus, scorpio]
hardness_min: 6
hardness_max: 7
composition: Rhyolite of quartz and feldspar with amphibole and aegirine
streak: white
lustres: [waxy, dull, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.91
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its watchful circles are believed to stand guard at night, so it often ends up beside the bed.
care_tips: >-
  A palm stone grows dull with skin oil; washing-up liquid and a rub with a towel bring the pattern
  back.
origins: [Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: [Often waxed]
imitations: []
similar_crystals:
  - slug: stromatolite
    distinction: >-
      Real stromatolite has fine wavy layers, usually in browns, rather than separate eyes.
  - slug: rainforest-jasper
    distinction: Rainforest jasper is a lighter olive, with cream and clear patches.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#4A7059", "#141B18"]
