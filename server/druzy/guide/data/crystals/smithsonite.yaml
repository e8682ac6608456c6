name: Smithsonite
aliases: [Bonamite, Zinc spar, Dry bone ore]
summary: Zinc carbonate
description: >-
  Bubbly crusts with an inner glow, tinted sea green by copper, pink by cobalt or yellow by cadmium.
  It honours James Smithson, the chemist whose bequest founded the Smithsonian.
colours: [blue, green, pink, yellow]
chakra_tags: [heart, throat]
intention_tags: [calm, love]
zodiac_signs: [pisces, virgo]
hardness_min: 4
hardness_max: 4.5
composition: ZnCO₃
streak: white
lustres: [pearly, vitreous]
transparencies: [translucent]
specific_gravity_min: 4.3
specific_gravity_max: 4.5
crystal_system: trigonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  This zinc ore can carry cadmium or lead, above all when yellow. Avoid its dust and wash your hands
  once you have put it down.
properties: >-
  Its soft colours and rounded forms have given it a name among crystal lovers for tact and
  gentleness.
care_tips: >-
  The domes bruise to white spots if they bump a neighbour, so leave space around it and avoid
  acidic cleaners.
origins: [Mexico, Namibia, United States, Greece, Italy]
ethical_notes: ""
ethical_sources: []
treatments: [Oiled to improve the lustre]
imitations: []
similar_crystals:
  - slug: hemimorphite
    distinction: Hemimorphite is lighter in the hand and usually a brighter sky blue.
  - slug: prehnite
    distinction: Prehnite is yellower, much less dense and scratches glass.
artwork:
  shape: botryoidal
  pattern: cloudy
  colours: ["#6CCBC0", "#BDE9DF"]
