name: Biotite
aliases: [Black mica, Iron mica, Biotite lens]
summary: Dark iron-rich mica
description: >-
  The black glitter in granite is usually biotite, which peels into springy, smoke-brown sheets.
  Weathered flakes turn bronze and have raised false hopes in many a gold pan.
colours: [black, brown, green]
chakra_tags: [root]
intention_tags: [grounding, clarity]
zodiac_signs: [scorpio]
hardness_min: 2.5
hardness_max: 3
composition: K(Mg,Fe)₃AlSi₃O₁₀(OH,F)₂
streak: white
lustres: [vitreous, pearly]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 2.7
specific_gravity_max: 3.3
crystal_system: monoclinic
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  In Portugal, biotite nodules that pop out of granite are called birthing stones and were tucked
  under pillows as charms.
care_tips: >-
  Water creeps between the leaves and prises them apart. Store it flat and resist the urge to peel
  it.
origins: [Canada, Norway, Russia, Portugal, Brazil]
ethical_notes: >-
  Mica from India and Madagascar appears on the US Department of Labor's child labour list (2023
  data). The listing covers mica in general and does not single out biotite or collectors'
  specimens.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: []
imitations: []
similar_crystals:
  - slug: phlogopite
    distinction: Thin sheets of phlogopite are honey or amber, not nearly black.
  - slug: muscovite
    distinction: Muscovite is silvery and peels into colourless sheets.
artwork:
  shape: slice
  pattern: striped
  colours: ["#2E241C", "#6B5236"]
