name: Kammererite
aliases: [Kaemmererite, Chromian clinochlore, Chrome clinochlore]
summary: Purple chromium clinochlore
description: >-
  Chromium, which turns so many stones green, makes this normally green mineral a rich cranberry
  purple. The finest crystals came from chromite mines in the Kop mountains of eastern Türkiye.
colours: [purple, pink, red]
chakra_tags: [crown, third_eye]
intention_tags: [intuition]
zodiac_signs: []
hardness_min: 2
hardness_max: 2.5
composition: Mg₅(Al,Cr)(AlSi₃O₁₀)(OH)₈
streak: white
lustres: [vitreous, pearly]
transparencies: [translucent, transparent, opaque]
specific_gravity_min: 2.6
specific_gravity_max: 2.8
crystal_system: monoclinic
magnetism: none
variety_of: Clinochlore
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A small modern following links it with balance, though it is chiefly a collectors' rarity.
care_tips: >-
  The crystals are as soft as a fingernail and peel like mica, so touch only the rock beneath them.
origins: [Türkiye, Russia, India, Finland]
ethical_notes: ""
ethical_sources: []
treatments: [Massive pieces stabilised with resin]
imitations: []
similar_crystals:
  - slug: stichtite
    distinction: Stichtite forms waxy lilac blobs with no crystal faces.
  - slug: lepidolite
    distinction: Lepidolite is paler and comes with quartz rather than black chromite.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#92236F", "#D26BB0"]
