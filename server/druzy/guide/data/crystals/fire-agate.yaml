name: Fire agate
aliases: [Mexican fire agate]
summary: Iridescent brown chalcedony
description: >-
  Films of iron oxide lie buried in its bubbly brown chalcedony and flash orange, green and violet.
  Carvers follow each bump by hand, as one stroke too many wipes the colour out.
colours: [brown, orange, green, multicolour]
chakra_tags: [root, sacral]
intention_tags: [energy, protection, creativity]
zodiac_signs: [aries]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with iron oxide layers
streak: white
lustres: [vitreous, waxy]
transparencies: [translucent, opaque]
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
  The ember that seems to glow inside is believed to rekindle enthusiasm and turn ill will back on
  its sender.
care_tips: >-
  It takes daily wear well, but never use abrasive polish. The colour lies just beneath the surface.
origins: [Mexico, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Dyed, crackled agate beads sold under the same name, with no iridescence"]
similar_crystals:
  - slug: boulder-opal
    distinction: Boulder opal flashes in flat seams and patches rather than rounded bubbles.
  - slug: ammolite
    distinction: Ammolite is a thin, flat layer cracked like a mosaic.
artwork:
  shape: botryoidal
  pattern: cloudy
  colours: ["#7A3A1A", "#F0902A"]
