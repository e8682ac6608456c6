name: Quartzite
aliases: [Metaquartzite, Malaysia jade, Candy jade]
summary: Sandstone fused by metamorphism
description: >-
  Its sand grains are welded so firmly that it breaks through them instead of round them. It caps
  mountain ridges, and when dyed it supplies many of the bright beads sold as jade.
colours: [white, grey, pink, yellow]
chakra_tags: [root]
intention_tags: [grounding]
zodiac_signs: []
hardness_min: 7
hardness_max: 7
composition: Rock of interlocking quartz grains, SiO₂
streak: white
lustres: [vitreous, dull]
transparencies: [opaque, translucent]
specific_gravity_min: 2.6
specific_gravity_max: 2.7
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Outlasting the rocks around it has made it a byword for staying power among those who keep stones.
care_tips: >-
  Natural pieces are close to indestructible. Vivid beads are dyed and may bleed or fade, so test
  one on a damp tissue.
origins: [Brazil, India, United States, Norway, China]
ethical_notes: ""
ethical_sources: []
treatments: [Often dyed and sold as Malaysia jade or candy jade]
imitations: []
similar_crystals:
  - slug: marble
    distinction: >-
      Marble looks just as sugary, but a steel nail scores it.
  - slug: jade
    distinction: >-
      Jade is heavier, and a lens shows no web of dye between grains.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#E7DDD6", "#BFA59E"]
