name: Manganite
aliases: []
summary: Black manganese oxide hydroxide
description: >-
  Its glossy, deeply grooved prisms stand in tight bundles, like sticks of liquorice. Specimens dug
  at Ilfeld in the Harz Mountains in the 1800s have never been bettered.
colours: [black, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 4
hardness_max: 4
composition: MnO(OH)
streak: brown
lustres: [metallic, dull]
transparencies: [opaque]
specific_gravity_min: 4.29
specific_gravity_max: 4.34
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Manganese dust is harmful to breathe. Do not brush it hard, and wash off any black smudges.
properties: >-
  An Ilfeld piece with its old handwritten label is what collectors dream of; there is no mystical
  tradition.
care_tips: >-
  Fingerprints dull the black shine and are hard to get out of the grooves, so hold it by the base.
origins: [Germany, South Africa, Canada, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: pyrolusite
    distinction: >-
      Pyrolusite leaves a sooty black streak; manganite's is dark reddish brown.
  - slug: black-tourmaline
    distinction: >-
      Tourmaline is glassy rather than metallic, and far too hard for a knife.
artwork:
  shape: column
  pattern: striped
  colours: ["#1F1F23", "#585A62"]
