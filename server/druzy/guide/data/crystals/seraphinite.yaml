name: Seraphinite
aliases: [Serafinite]
summary: Feathery green clinochlore
description: >-
  Silver plumes shift across deep green as light catches fans of tiny, mica-like plates. This
  ornamental chlorite comes from an iron deposit in Siberia's Irkutsk region.
colours: [green, silver]
chakra_tags: [heart, crown]
intention_tags: [intuition, calm]
zodiac_signs: [sagittarius]
hardness_min: 2
hardness_max: 2.5
composition: Mg₅Al(AlSi₃O₁₀)(OH)₈
streak: white
lustres: [pearly, silky]
transparencies: [opaque]
specific_gravity_min: 2.6
specific_gravity_max: 2.85
crystal_system: monoclinic
magnetism: none
variety_of: Clinochlore
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The wing-like markings gave it the name of the seraphim, and some keep it as a link to a guardian
  angel.
care_tips: >-
  Household grit is hard enough to haze it. Blow dust off before wiping, and wear it as a pendant,
  not a bracelet.
origins: [Russia]
ethical_notes: ""
ethical_sources: []
treatments: [Hardened with resin before polishing]
imitations: []
similar_crystals:
  - slug: serpentine
    distinction: Serpentine is waxy and mottled, with no silver feathers that move.
  - slug: fuchsite
    distinction: Fuchsite is a lighter green and glitters in specks instead of plumes.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#24543F", "#C5D6CC"]
