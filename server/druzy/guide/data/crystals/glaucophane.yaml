name: Glaucophane
aliases: []
summary: Blue sodium amphibole
description: >-
  This is the mineral that makes blueschist blue. It forms only under high pressure at fairly low
  heat, so its slate-blue needles mark places where one plate once slid beneath another.
colours: [blue, grey, black]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 6
hardness_max: 6.5
composition: Na₂(Mg₃Al₂)Si₈O₂₂(OH)₂
streak: blue
lustres: [vitreous, pearly, silky]
transparencies: [translucent, opaque]
specific_gravity_min: 3
specific_gravity_max: 3.15
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Some pieces shed fine fibres that resemble asbestos. Never saw or crush it, and keep fibrous ones
  covered.
properties: >-
  It is a geologist's keepsake more than a mystic's, best liked when dotted with small red garnets.
care_tips: >-
  The rock splits along its grain and can leave splinters. Dab it with a damp wipe instead of
  brushing it dry.
origins: [Italy, Greece, France, United States, Japan]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: kyanite
    distinction: Kyanite forms broader, brighter blue blades and is heavier.
artwork:
  shape: blade
  pattern: striped
  colours: ["#46587F", "#8E9CBD"]
