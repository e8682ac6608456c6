name: Hessonite
aliases: [Cinnamon stone, Gomed, Essonite, Hessonite garnet]
summary: Cinnamon-coloured grossular garnet
description: >-
  Under a lens this orange-brown garnet looks swirled, like syrup stirred into water. The classic
  stones are washed from the gem gravels of Sri Lanka, fittingly also the home of cinnamon.
colours: [orange, brown, red]
chakra_tags: [sacral]
intention_tags: [confidence, clarity, protection]
zodiac_signs: [aquarius, gemini]
hardness_min: 6.5
hardness_max: 7.5
composition: Ca₃Al₂(SiO₄)₃
streak: white
lustres: [vitreous, resinous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.57
specific_gravity_max: 3.67
crystal_system: cubic
magnetism: none
variety_of: Grossular
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  One of the nine gems of Indian astrology, it is worn to appease Rahu, the shadow that causes
  eclipses.
care_tips: >-
  The treacly look is inside the stone, so no scrubbing will clear it. Use mild soap and avoid
  steam.
origins: [Sri Lanka, India, Canada, Madagascar, Italy]
ethical_notes: ""
ethical_sources: []
treatments: [Low grades are sometimes dyed or fracture-filled]
imitations: [Orange glass]
similar_crystals:
  - slug: spessartine
    distinction: Spessartine is a brighter orange and far more strongly drawn to a neodymium magnet.
artwork:
  shape: cubes
  pattern: cloudy
  colours: ["#C4601F", "#EDA24E"]
