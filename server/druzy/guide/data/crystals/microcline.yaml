name: Microcline
aliases: []
summary: Common potassium feldspar
description: >-
  This blocky cream or salmon feldspar makes some of the largest crystals on Earth. Its name means
  small slope, for two cleavages that miss a right angle by a fraction of a degree.
colours: [white, pink, orange, green]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 6
hardness_max: 6.5
composition: KAlSi₃O₈
streak: white
lustres: [vitreous, pearly]
transparencies: [opaque, translucent]
specific_gravity_min: 2.54
specific_gravity_max: 2.57
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The lore all goes to its green variety, amazonite; plain crystals are collected for their neat
  twins and smoky quartz partners.
care_tips: >-
  A nailbrush and water will shift pocket clay. Mind the corners, which break away in steps.
origins: [United States, Brazil, Pakistan, Norway, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: orthoclase
    distinction: >-
      They match by eye; under a polarising microscope only microcline shows a tartan pattern.
  - slug: albite
    distinction: >-
      Albite is whiter, with fine parallel lines ruled across its cleavage faces.
artwork:
  shape: column
  pattern: striped
  colours: ["#EBC3A5", "#F8EDE0"]
