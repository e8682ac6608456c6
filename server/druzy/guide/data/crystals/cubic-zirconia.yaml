name: Cubic zirconia
aliases: [CZ, Zirconia, Fianite, Diamonique]
summary: Man-made diamond imitation
description: >-
  Grown from zirconium oxide melted at about 2,750 °C, it has been the everyday stand-in for diamond
  since the late 1970s. It throws even more rainbow fire than the real thing.
colours: [colourless, pink, yellow, multicolour]
chakra_tags: []
intention_tags: [clarity]
zodiac_signs: []
hardness_min: 8
hardness_max: 8.5
composition: ZrO₂ stabilised with Y₂O₃ or CaO
streak: white
lustres: [adamantine, vitreous]
transparencies: [transparent]
specific_gravity_min: 5.65
specific_gravity_max: 5.95
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: true
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It is too young for folklore, though some wearers let it borrow diamond's meaning of clear
  purpose.
care_tips: >-
  Skin oil kills its sparkle quickly. Brush behind the setting with warm water and washing-up
  liquid.
origins: [China, United States, Russia]
ethical_notes: ""
ethical_sources: []
treatments: [Coated for colour or a rainbow effect]
imitations: []
similar_crystals:
  - slug: diamond
    distinction: Diamond keeps knife-sharp facet edges and weighs about 40% less at the same size.
  - slug: moissanite
    distinction: Through a loupe, moissanite's back facets look doubled; zirconia's stay single.
artwork:
  shape: point
  pattern: plain
  colours: ["#F4F8FC", "#C9C4F2"]
