name: Fulgurite
aliases: [Petrified lightning, Fossilised lightning, Lightning glass]
summary: Sand fused by lightning
description: >-
  A lightning strike melts its path through sand in an instant, leaving a hollow, root-like tube.
  The outside is gritty and the inside is smooth glass.
colours: [grey, brown, white]
chakra_tags: [third_eye, crown]
intention_tags: [change, energy]
zodiac_signs: [gemini, aquarius]
hardness_min: 5.5
hardness_max: 7
composition: SiO₂ glass (lechatelierite) with sand
streak: white
lustres: [dull, vitreous]
transparencies: [opaque, translucent]
specific_gravity_min: 2.1
specific_gravity_max: 2.5
crystal_system: amorphous
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A modern custom is to blow a wish through the tube, sending it back up the way the lightning came.
care_tips: >-
  The walls may be as thin as eggshell and are sharp when broken. Support the whole length on foam.
origins: [Algeria, Morocco, Libya, United States, Egypt]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: [Tubes made with high-voltage equipment, "Glued sand, with no glassy lining"]
similar_crystals:
  - slug: libyan-desert-glass
    distinction: Libyan desert glass comes in solid yellow lumps, never sandy tubes.
artwork:
  shape: column
  pattern: speckled
  colours: ["#B8A990", "#6F675C"]
