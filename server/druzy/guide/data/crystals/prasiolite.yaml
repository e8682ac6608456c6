name: Prasiolite
aliases: [Green amethyst, Vermarine, Praziolite]
summary: Pale green quartz
description: >-
  Amethyst from a few deposits turns mint green instead of yellow when heated. Nature rarely does
  the job itself, so almost every stone on sale has been through an oven or an irradiation plant.
colours: [green]
chakra_tags: [heart, third_eye]
intention_tags: [clarity, love, change]
zodiac_signs: [scorpio, capricorn]
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.65
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: avoid
toxicity_rating: safe
toxicity_note: ""
properties: >-
  When head and heart disagree, crystal lore proposes it as the go-between.
care_tips: >-
  Irradiated stones can lose their green after a short time in strong sun. Store it dark and leave
  it behind on beach days.
origins: [Brazil, Poland, Canada]
ethical_notes: ""
ethical_sources: []
treatments: [Nearly always heated or irradiated]
imitations: ["Synthetic green quartz, often too deep in colour", Green glass]
similar_crystals:
  - slug: fluorite
    distinction: >-
      Green fluorite is heavier and a knife scratches it with ease.
  - slug: hiddenite
    distinction: >-
      Hiddenite changes shade as it turns and splits into flat blades.
artwork:
  shape: point
  pattern: plain
  colours: ["#BFDDB8", "#8DBB92"]
