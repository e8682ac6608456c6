name: Labradorite
aliases: [Labrador feldspar, Labrador stone, Purple labradorite]
summary: Feldspar with a peacock flash
description: >-
  It looks like wet pavement until you tilt it and a sheet of blue, green or gold switches on. The
  flash is light bouncing between feldspar layers far thinner than a hair.
colours: [grey, blue, green, multicolour]
chakra_tags: [third_eye, throat]
intention_tags: [intuition, change, protection]
zodiac_signs: [leo, scorpio, sagittarius]
hardness_min: 6
hardness_max: 6.5
composition: (Ca,Na)(Al,Si)₄O₈
streak: white
lustres: [vitreous, pearly]
transparencies: [translucent, opaque]
specific_gravity_min: 2.68
specific_gravity_max: 2.72
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A much-retold story from Labrador says that the northern lights were once trapped in the coastal
  rocks, and some never left.
care_tips: >-
  Set it down with the light behind you and turn it until the flash appears. It cleaves if dropped,
  so give it a steady stand.
origins: [Madagascar, Canada, Finland, Ukraine]
ethical_notes: ""
ethical_sources: []
treatments: [Oiled or waxed to hide surface cracks]
imitations: ["Foil-backed glass or resin, which flashes from every angle"]
similar_crystals:
  - slug: larvikite
    distinction: >-
      Larvikite glints in many small silver-blue patches instead of broad sheets of colour.
  - slug: rainbow-moonstone
    distinction: >-
      Rainbow moonstone has the same kind of flash on a white or clear body.
  - slug: spectrolite
    distinction: >-
      Spectrolite is the Finnish kind, with a nearly black base and more red and orange.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#46545E", "#22A7E0"]
