name: Blue lace agate
aliases: [Blue lace]
summary: Pale blue banded agate
description: >-
  Frills of white and powder blue run through it like lace edging. The classic stone formed in veins
  instead of round nodules, and came from a single farm, Ysterputs, in southern Namibia.
colours: [blue, white]
chakra_tags: [throat]
intention_tags: [calm, communication, sleep]
zodiac_signs: [gemini, pisces]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  People carry it into difficult conversations, trusting it to keep their words soft and their
  temper cool.
care_tips: >-
  Little crystal pockets between the bands trap fluff and lotion; a wet baby toothbrush clears them.
origins: [Namibia, Malawi, South Africa, Kenya]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Dyed agate, which is a much louder blue"]
similar_crystals:
  - slug: blue-chalcedony
    distinction: Blue chalcedony is the same hue but has little or no banding.
  - slug: blue-calcite
    distinction: Blue calcite, even when banded, scratches easily with a steel pin.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#A9C4EA", "#F3F6FC"]
