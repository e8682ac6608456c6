name: Rainbow fluorite
aliases: [Banded fluorite, Multicolour fluorite, Candy fluorite]
summary: Purple and green banded fluorite
description: >-
  Stripes of violet, sea green and clear record changes in the hot water from which it grew. Where
  they zigzag, they are tracing the corners of buried cubes.
colours: [purple, green, blue, multicolour]
chakra_tags: [third_eye, heart, crown]
intention_tags: [clarity, intuition, calm]
zodiac_signs: [pisces, capricorn]
hardness_min: 4
hardness_max: 4
composition: CaF₂
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.18
specific_gravity_max: 3.18
crystal_system: cubic
magnetism: none
variety_of: Fluorite
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Students favour it, as its orderly layers are supposed to help sort a jumble of thoughts.
care_tips: >-
  The tip of a tower will cleave off in a single fall. Set it well back on a shaded shelf, since sun
  weakens the bands.
origins: [China, Mexico, Argentina]
ethical_notes: ""
ethical_sources: []
treatments: [Resin-coated or filled to hide cracks]
imitations: ["Striped glass, which is lighter and may hold bubbles"]
similar_crystals:
  - slug: chevron-amethyst
    distinction: >-
      Chevron amethyst has white zigzags, no green, and resists a knife.
  - slug: blue-john
    distinction: >-
      Blue John pairs its purple with yellow and cream in finer, frillier bands.
artwork:
  shape: point
  pattern: striped
  colours: ["#7C52B3", "#6FD0B0"]
