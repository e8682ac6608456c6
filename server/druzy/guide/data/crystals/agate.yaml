name: Agate
aliases: [Banded agate, Fortification agate, Brazilian agate, Agate geode, Agate slice]
summary: Banded chalcedony
description: >-
  Silica filled gas bubbles in old lava layer by layer, so each band traces the wall of a vanished
  cavity. The name comes from the Achates, a Sicilian river where the Greeks gathered it.
colours: [grey, brown, white, multicolour]
chakra_tags: [root]
intention_tags: [grounding, calm, protection]
zodiac_signs: [gemini, virgo]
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
  Pliny recorded a Persian belief that it turned storms aside; today it stands for slow, steady
  strength.
care_tips: >-
  Nodules take soap and a brush happily, but thin slices snap like biscuits. Stand one against a
  lamp to light its bands.
origins: [Brazil, Uruguay, Mexico, India, Botswana]
ethical_notes: >-
  Grinding agate in home workshops around Khambhat, India, has exposed workers and their families to
  silica dust. A 2010 study confirmed silicosis in 85 of 123 workers, all already suspected cases,
  so that is not the rate across the trade.
ethical_sources:
  - title: Silicosis among agate workers in Khambhat (Lung India, 2010)
    url: http://pubmedcentralcanada.ca/pmcc/articles/PMC2988173/
  - title: Silica dust in Gujarat's agate workshops
    url: https://www.ncbi.nlm.nih.gov/books/NBK11750/box/A8996/?report=objectonly
treatments:
  - Routinely dyed, especially hot pink, purple, teal and blue
  - Heated to redden the bands
imitations: ["Swirled glass, which may hold round bubbles"]
similar_crystals:
  - slug: banded-calcite
    distinction: A steel pin scratches banded calcite but leaves agate unmarked.
  - slug: dyed-agate
    distinction: Dyed agate has sweet-shop colours that gather in cracks.
  - slug: jasper
    distinction: Jasper blocks torchlight even at a thin edge, where agate glows.
artwork:
  shape: slice
  pattern: striped
  colours: ["#B5703F", "#F0E2CE"]
