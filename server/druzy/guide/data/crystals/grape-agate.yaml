name: Grape agate
aliases: [Grape chalcedony, Botryoidal purple chalcedony, Manakarra agate, Grape amethyst]
summary: Purple quartz in tiny spheres
description: >-
  These bunches of little purple balls are dug from clay between old pillow lavas on Sulawesi. Each
  one is a burst of radiating quartz crystals, which makes it closer to amethyst than to agate.
colours: [purple, green, grey, white]
chakra_tags: [crown, third_eye]
intention_tags: [calm, sleep, intuition]
zodiac_signs: [pisces, aquarius]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous, waxy, dull]
transparencies: [translucent, opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Though only on sale since about 2016, it has already gathered a name for bringing vivid dreams.
care_tips: >-
  Clay may be all that holds some grapes on, so rinse briefly and never soak or scrub the bunch.
origins: [Indonesia]
ethical_notes: ""
ethical_sources: []
treatments: [Loose spheres glued back, Occasionally dyed]
imitations: []
similar_crystals:
  - slug: smithsonite
    distinction: Purple smithsonite is far heavier, with pearly bubbles that merge together.
  - slug: fluorite
    distinction: Botryoidal fluorite forms broader domes that a knife will scratch.
artwork:
  shape: botryoidal
  pattern: plain
  colours: ["#8462B0", "#C4AEDD"]
