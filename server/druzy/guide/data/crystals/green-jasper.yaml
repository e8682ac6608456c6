name: Green jasper
aliases: [Plasma jasper]
summary: Opaque green quartz
description: >-
  Chlorite and other iron silicates pack this fine-grained quartz so densely that no light gets
  through. It holds crisp detail, and Phoenician engravers cut scarab seals from it.
colours: [green]
chakra_tags: [heart]
intention_tags: [calm, grounding, protection]
zodiac_signs: [virgo, taurus]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂ with iron silicates
streak: white
lustres: [waxy, dull, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.58
specific_gravity_max: 2.9
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Egyptians laid green stone scarabs over the hearts of the dead, green being the colour of new
  life.
care_tips: >-
  A nailbrush will not hurt it. Dry it straight away, as hard water leaves pale spots on the dark
  polish.
origins: [India, Brazil, Russia, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: [Bright greens may be dyed]
imitations: []
similar_crystals:
  - slug: bloodstone
    distinction: Bloodstone has red spots and often a slightly translucent edge.
  - slug: green-aventurine
    distinction: Aventurine glitters and lets some light through.
  - slug: nephrite
    distinction: Nephrite glows at thin edges and breaks in splinters, not shell-like chips.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#3F6B45", "#6F9468"]
