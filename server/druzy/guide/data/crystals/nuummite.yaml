name: Nuummite
aliases: [Nuumite, Sorcerer's stone]
summary: Ancient rock with golden flashes
description: >-
  Splinters of gold and blue flare in this black rock like sparks over a bonfire. It comes from near
  Nuuk in Greenland and is roughly three billion years old.
colours: [black, gold, blue]
chakra_tags: [root, third_eye]
intention_tags: [protection, grounding, intuition]
zodiac_signs: [sagittarius, scorpio]
hardness_min: 5.5
hardness_max: 6
composition: Rock of anthophyllite and gedrite
streak: grey
lustres: [vitreous, pearly]
transparencies: [opaque]
specific_gravity_min: 3
specific_gravity_max: 3.4
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  It contains anthophyllite, which can shed harmful fibres when cut or ground. Polished pieces are
  fine to handle.
properties: >-
  Its great age appeals to modern mystics, who turn to it when facing the hidden parts of
  themselves.
care_tips: >-
  Fine cracks follow the flashing crystals, so spare it steam and ultrasonic baths.
origins: [Greenland, Mauritania]
ethical_notes: ""
ethical_sources: []
treatments: [Resin-filled before polishing]
imitations: ["Dark rocks with plain coppery specks, sold under its name"]
similar_crystals:
  - slug: arfvedsonite
    distinction: >-
      Arfvedsonite flashes in long, feathery blue-silver strokes; nuummite's flames are mostly gold.
  - slug: astrophyllite
    distinction: >-
      Astrophyllite has soft bronze blades that stay visible from every angle.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#17181B", "#CF9F45"]
