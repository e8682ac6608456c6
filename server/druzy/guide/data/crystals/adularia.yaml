name: Adularia
aliases: [Adular, Valencianite]
summary: Alpine potassium feldspar
description: >-
  This low-temperature feldspar lines clefts in the Alps with glassy, wedge-shaped crystals, often
  frosted with green chlorite. It lent its name to adularescence, the floating glow of moonstone.
colours: [white, colourless]
chakra_tags: [third_eye, crown]
intention_tags: [intuition, calm]
zodiac_signs: [cancer]
hardness_min: 6
hardness_max: 6.5
composition: KAlSi₃O₈
streak: white
lustres: [vitreous, pearly]
transparencies: [transparent, translucent]
specific_gravity_min: 2.55
specific_gravity_max: 2.63
crystal_system: monoclinic
magnetism: none
variety_of: Orthoclase
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It shares moonstone's place in tradition, as a companion for dreams and quiet reflection.
care_tips: >-
  Wash it gently and leave any green dusting in place, since that coat is part of an Alpine
  specimen's value.
origins: [Switzerland, Austria, Italy, Pakistan]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: albite
    distinction: >-
      Albite often shows fine parallel twinning lines, which adularia's diamond-shaped faces lack.
  - slug: calcite
    distinction: A steel pin scratches calcite easily but skates over adularia.
artwork:
  shape: cluster
  pattern: cloudy
  colours: ["#F0F1EC", "#BFCBD4"]
