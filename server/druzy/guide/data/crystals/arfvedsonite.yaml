name: Arfvedsonite
aliases: []
summary: Sodium iron amphibole
description: >-
  A black amphibole of rare sodium-rich granites and syenites, named after the Swedish chemist who
  discovered lithium. Polished rock sold under its name flashes with feathery streaks of
  silver-blue.
colours: [black, blue, green]
chakra_tags: [third_eye, throat]
intention_tags: [intuition, change]
zodiac_signs: [virgo]
hardness_min: 5
hardness_max: 6
composition: Na₃Fe₅Si₈O₂₂(OH)₂
streak: grey
lustres: [vitreous, silky]
transparencies: [translucent, opaque]
specific_gravity_min: 3.3
specific_gravity_max: 3.5
crystal_system: monoclinic
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Like other amphiboles, it can shed fine splinters. Avoid sawing or sanding it, and wash after
  handling rough pieces.
properties: >-
  A newcomer to crystal lore, it is said to show the way forward when plans have to be redrawn.
care_tips: >-
  Tilt it under a single lamp to find the flash. Natural prisms split lengthways, so pad them well
  for travel.
origins: [Greenland, Canada, Russia, Malawi]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Other dark amphibole rocks, often sold under this name untested"]
similar_crystals:
  - slug: astrophyllite
    distinction: Astrophyllite's blades are bronze or gold, not blue, and are much softer.
  - slug: nuummite
    distinction: >-
      Nuummite usually flashes in small gold and copper flecks instead of long blue feathers.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#171B22", "#5C8FD1"]
