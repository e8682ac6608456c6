name: Tektite
aliases: [Indochinite, Australite, Black tektite, Philippinite]
summary: Glass from a meteorite impact
description: >-
  Earth rock, melted by a meteorite strike and flung hundreds of kilometres, fell back as pitted
  drops, discs and dumb-bells. Most on sale landed across South-east Asia about 790,000 years ago.
colours: [black, brown]
chakra_tags: [third_eye, root]
intention_tags: [change, intuition]
zodiac_signs: [aries, cancer]
hardness_min: 5
hardness_max: 6
composition: Silica-rich impact glass
streak: white
lustres: [vitreous, dull]
transparencies: [opaque, translucent]
specific_gravity_min: 2.3
specific_gravity_max: 2.5
crystal_system: amorphous
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A Chinese writer of the Tang dynasty called them inkstones of the thunder god, found in fields
  after storms.
care_tips: >-
  Soak the clay out of its pits instead of digging with a pin, which chips the glass.
origins: [Thailand, Vietnam, China, Philippines, Australia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Moulded black glass, with seams or repeated pitting"]
similar_crystals:
  - slug: obsidian
    distinction: >-
      Obsidian is usually grey at a thin edge and lacks splash shapes; tektite shows olive brown.
  - slug: moldavite
    distinction: Moldavite is a tektite too, but clear bottle green against the light.
  - slug: meteorite
    distinction: Most meteorites are heavier and pull on a magnet.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#1D1B19", "#54493C"]
