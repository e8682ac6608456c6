name: Spirit quartz
aliases: [Cactus quartz, Cactus amethyst, Porcupine quartz, Spirit amethyst, Fairy quartz]
summary: Quartz coated in tiny points
description: >-
  Each crystal wears a prickly coat of smaller ones, leaving only its tip smooth. The lilac clusters
  come from around Boekenhouthoek in South Africa and became widely known in about 2001.
colours: [purple, white, yellow]
chakra_tags: [crown]
intention_tags: [calm, love, intuition]
zodiac_signs: [pisces, aquarius]
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous]
transparencies: [translucent, transparent]
specific_gravity_min: 2.65
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Many small points sharing one core have made it a symbol of family and of people pulling together.
care_tips: >-
  Cloth leaves fluff all over it, so rinse it under the tap and let it drip dry somewhere shady.
origins: [South Africa]
ethical_notes: ""
ethical_sources: []
treatments: [Iron stain removed with acid, Metal-coated for an aura finish]
imitations: ["Laboratory-grown clusters, often green, on a flat base"]
similar_crystals:
  - slug: amethyst
    distinction: Ordinary amethyst points have smooth sides with no crust of little crystals.
  - slug: druzy-quartz
    distinction: Druzy quartz is a sparkling carpet on rock, with no large central point.
artwork:
  shape: cluster
  pattern: speckled
  colours: ["#B592D6", "#F0E4FA"]
