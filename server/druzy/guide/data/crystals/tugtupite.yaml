name: Tugtupite
aliases: [Reindeer stone, Tuttupit]
summary: Colour-changing beryllium silicate
description: >-
  A rarity from southern Greenland that pales in the dark and blushes crimson again in sunlight.
  Under short-wave ultraviolet it gives one of the strongest red glows of any mineral.
colours: [pink, red, white]
chakra_tags: [heart]
intention_tags: [love, joy]
zodiac_signs: []
hardness_min: 4
hardness_max: 4
composition: Na₄BeAlSi₄O₁₂Cl
streak: white
lustres: [vitreous, greasy]
transparencies: [translucent, opaque]
specific_gravity_min: 2.3
specific_gravity_max: 2.57
crystal_system: tetragonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Beryllium makes its dust dangerous, and the host rock can be mildly radioactive. Do not grind it,
  and wash your hands after handling rough.
properties: >-
  Greenlandic lore, as sellers tell it, says that the stone burns a deeper red in the presence of
  lovers.
care_tips: >-
  If it has faded in a drawer, a spell in daylight restores the pink. Protect it from scratches as
  you would fluorite.
origins: [Greenland, Canada, Russia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: thulite
    distinction: Thulite is harder, keeps one shade and lacks the fierce red fluorescence.
  - slug: hackmanite
    distinction: Hackmanite darkens to violet and glows orange instead of red.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#DE3F72", "#F8E3E8"]
