name: Chevron amethyst
aliases: [Dream amethyst, Banded amethyst, Dogtooth amethyst]
summary: Amethyst banded with white quartz
description: >-
  Purple and milky quartz took turns growing in a vein, and each layer kept the pointed outline of
  the crystals beneath. Cut lengthways, they stack up like a sergeant's stripes.
colours: [purple, white]
chakra_tags: [third_eye, crown]
intention_tags: [intuition, sleep, calm]
zodiac_signs: [pisces, aquarius]
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous]
transparencies: [translucent, opaque]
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
  It is a favourite for meditation, and some tuck it under a pillow in the hope of memorable dreams.
care_tips: >-
  Long spells in the sun blur the contrast between the stripes. Hot water may open old cracks along
  them.
origins: [Zambia, Brazil, Morocco, India, Namibia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: amethyst
    distinction: Ordinary amethyst is clearer and has no opaque white zigzags.
  - slug: rainbow-fluorite
    distinction: Banded fluorite is heavier, softer and usually has some green.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#67389C", "#F1EAF5"]
