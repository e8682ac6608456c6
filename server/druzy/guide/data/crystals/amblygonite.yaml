name: Amblygonite
aliases: []
summary: Lithium aluminium phosphate
description: >-
  A pegmatite mineral once mined for lithium, usually in creamy lumps and now and then as clear
  straw-yellow gems. Its name means blunt angle, for the cleavage that sets it apart from feldspar.
colours: [white, yellow, colourless, green]
chakra_tags: [solar_plexus]
intention_tags: [calm, creativity]
zodiac_signs: [taurus]
hardness_min: 5.5
hardness_max: 6
composition: LiAl(PO₄)F
streak: white
lustres: [vitreous, greasy, pearly]
transparencies: [transparent, translucent]
specific_gravity_min: 2.98
specific_gravity_max: 3.11
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Recent lore recommends it to writers and performers as a token of composure before an audience.
care_tips: >-
  Cut stones cleave too readily for rings. Keep them in a padded case and well away from ultrasonic
  cleaners.
origins: [Brazil, United States, France, Namibia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Montebrasite, its close relative, which only a laboratory can separate"]
similar_crystals:
  - slug: albite
    distinction: Albite is noticeably lighter and its cleavages meet almost at a right angle.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#F0E6A8", "#D2C77E"]
