name: Tsavorite
aliases: [Tsavorite garnet, Tsavolite]
summary: Vivid green grossular garnet
description: >-
  Vanadium and chromium give this garnet a green to rival emerald, with more sparkle. The geologist
  Campbell Bridges found it in Tanzania in 1967, and it is named after Kenya's Tsavo park.
colours: [green]
chakra_tags: [heart]
intention_tags: [abundance, joy]
zodiac_signs: [capricorn, aquarius]
hardness_min: 7
hardness_max: 7.5
composition: Ca₃Al₂(SiO₄)₃
streak: white
lustres: [vitreous]
transparencies: [transparent]
specific_gravity_min: 3.57
specific_gravity_max: 3.67
crystal_system: cubic
magnetism: none
variety_of: Grossular
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The colour of new leaves has tied it, in recent lore, to prosperity and to being generous with it.
care_tips: >-
  Unlike emerald it is not normally oiled, so warm soapy water takes nothing out of it. Only sudden
  heat is a worry.
origins: [Kenya, Tanzania, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Green YAG or glass, usually flawless and suspiciously large"]
similar_crystals:
  - slug: emerald
    distinction: Emerald is bluer, less brilliant and usually full of mossy inclusions.
  - slug: chrome-diopside
    distinction: Chrome diopside is softer and shows doubled facet edges under a lens.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#17A34A", "#0A6531"]
