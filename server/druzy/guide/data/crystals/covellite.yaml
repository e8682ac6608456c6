name: Covellite
aliases: [Covelline, Indigo copper]
summary: Indigo copper sulfide
description: >-
  Its thin metallic plates are a true indigo all the way through and flash violet when tilted. It is
  named after Nicola Covelli, who found it in the fumes of Vesuvius.
colours: [blue, purple, black]
chakra_tags: [third_eye]
intention_tags: [intuition, change]
zodiac_signs: [sagittarius]
hardness_min: 1.5
hardness_max: 2
composition: CuS
streak: grey
lustres: [metallic, resinous]
transparencies: [opaque]
specific_gravity_min: 4.6
specific_gravity_max: 4.8
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Soft copper sulfide rubs off on fingers. Wash after touching it and do not breathe the dust.
properties: >-
  Present-day lore calls it a stone for looking honestly at the parts of yourself you would rather
  skip.
care_tips: >-
  A fingernail will score it and the plates peel apart, so rest it on padding and dust it with air
  alone.
origins: [United States, Italy, Serbia, Peru]
ethical_notes: ""
ethical_sources: []
treatments: [Stabilised with resin before polishing]
imitations: ["Acid-treated chalcopyrite, brassy where chipped"]
similar_crystals:
  - slug: bornite
    distinction: Bornite is only tarnished blue; a fresh chip shows bronze beneath.
artwork:
  shape: blade
  pattern: cloudy
  colours: ["#232F86", "#8A3FA8"]
