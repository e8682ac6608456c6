name: Ruby
aliases: [Red corundum, Manik]
summary: Red corundum
description: >-
  A trace of chromium makes corundum red and also makes it fluoresce, so a fine ruby seems lit from
  within. Affordable rough comes as opaque, six-sided barrels of a purplish shade.
colours: [red, pink]
chakra_tags: [root, heart]
intention_tags: [love, energy, confidence]
zodiac_signs: [cancer, leo, aries]
hardness_min: 9
hardness_max: 9
composition: Al₂O₃
streak: white
lustres: [vitreous, adamantine]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 3.97
specific_gravity_max: 4.05
crystal_system: trigonal
magnetism: none
variety_of: Corundum
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Sanskrit writers called it the king of gems, and Burmese warriors are said to have trusted it to
  make them invincible.
care_tips: >-
  Mild soap suits any ruby. Many cheap ones are filled with glass, which lemon juice, bleach or a
  jeweller's torch will ruin.
origins: [Mozambique, Myanmar, India, Madagascar, Sri Lanka]
ethical_notes: >-
  The US Department of Labor lists rubies from Myanmar as produced with child and forced labour
  (2023 data). Global Witness argued in 2021 that jewellers who buy them risk funding military
  abuses.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
  - title: "Global Witness: Conflict Rubies (2021)"
    url: https://fdokumen.com/documents/conflict-rubies-global-witness.html
treatments: [Usually heated, Fractures filled with lead glass, Opaque beads often dyed]
imitations:
  - Flame-fusion synthetic ruby, with curved growth lines
  - Red glass, with bubbles and worn facets
similar_crystals:
  - slug: spinel
    distinction: Spinel forms octahedra and shows the same red from every direction.
  - slug: garnet
    distinction: Red garnet is usually browner and does not glow under ultraviolet light.
  - slug: pink-tourmaline
    distinction: Pink tourmaline grows as grooved prisms with a rounded triangular outline.
artwork:
  shape: column
  pattern: plain
  colours: ["#C4123A", "#7D0B2B"]
