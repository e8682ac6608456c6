name: Anthophyllite
aliases: []
summary: Magnesium iron amphibole
description: >-
  Its name comes from an old Latin word for cloves, whose brown it shares. It forms sheaves and
  starbursts in magnesium-rich metamorphic rock, and Finland mined its fibrous form as asbestos
  until 1975.
colours: [brown, grey, green, white]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5.5
hardness_max: 6
composition: (Mg,Fe)₇Si₈O₂₂(OH)₂
streak: white
lustres: [vitreous, silky, pearly]
transparencies: [translucent, opaque]
specific_gravity_min: 2.85
specific_gravity_max: 3.2
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  Fibrous anthophyllite is asbestos. Keep specimens sealed and away from children, and never scrape,
  saw or tumble them.
properties: >-
  Collectors hunt for Czechia's Heřmanov balls, nodules of mica with a shell of its radiating
  fibres.
care_tips: >-
  Display it in a closed case and wipe only the case, since cleaning the stone can free fibres.
origins: [Finland, Norway, Czechia, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: tremolite
    distinction: >-
      Tremolite tends to be white or pale green instead of clove brown; certainty needs a
      laboratory.
artwork:
  shape: blade
  pattern: striped
  colours: ["#8B7355", "#C9BBA2"]
