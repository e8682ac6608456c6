name: Topaz
aliases: [White topaz, Silver topaz, Sherry topaz, Mystic topaz]
summary: Aluminium fluorosilicate
description: >-
  Hard, heavy prisms with a lozenge-shaped section, grown from fluorine-rich vapour in granite and
  rhyolite. Most are colourless or pale sherry, and many have a flat base where they cleaved.
colours: [colourless, brown, yellow, blue]
chakra_tags: [solar_plexus, crown]
intention_tags: [abundance, clarity, joy]
zodiac_signs: [scorpio, sagittarius]
hardness_min: 8
hardness_max: 8
composition: Al₂SiO₄(F,OH)₂
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.49
specific_gravity_max: 3.57
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Renaissance Europeans thought that it could break spells and cool anger; it is November's
  traditional birthstone.
care_tips: >-
  For all its hardness, one blow can cleave it in two. Sherry crystals from Utah and Mexico lose
  their colour in sun.
origins: [Brazil, Pakistan, United States, Mexico, Nigeria]
ethical_notes: ""
ethical_sources: []
treatments: [Irradiated and heated to blue, Coated to make rainbow "mystic" or pink stones]
imitations: [Citrine or smoky quartz sold under topaz names]
similar_crystals:
  - slug: clear-quartz
    distinction: Quartz is lighter and grooved across its faces, while topaz is grooved lengthways.
  - slug: danburite
    distinction: Danburite has a similar shape but less heft and no flat cleavage.
  - slug: citrine
    distinction: Citrine is six-sided and about a quarter lighter for its size.
artwork:
  shape: column
  pattern: plain
  colours: ["#E9BE8A", "#FAF0DE"]
