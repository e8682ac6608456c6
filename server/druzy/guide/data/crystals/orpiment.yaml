name: Orpiment
aliases: [King's yellow, Auripigment, Yellow arsenic]
summary: Golden arsenic sulfide
description: >-
  Its name means gold pigment, and it lit up manuscripts and Venetian paintings despite being
  poisonous. It forms around hot springs, as honey-coloured crystals or gleaming leafy masses.
colours: [yellow, orange, gold]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 1.5
hardness_max: 2
composition: As₂S₃
streak: yellow
lustres: [resinous, pearly]
transparencies: [translucent, opaque]
specific_gravity_min: 3.46
specific_gravity_max: 3.5
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: avoid
toxicity_rating: toxic
toxicity_note: >-
  It is an arsenic compound, and the powder that forms on it is more poisonous still. Use gloves and
  keep it sealed away from children and pets.
properties: >-
  Alchemists were sure that anything so golden must hold gold, and Pliny says that Caligula tried to
  extract it.
care_tips: >-
  Light slowly breaks it down to powder. Keep it boxed in the dark and never brush or blow on it.
origins: [Peru, China, United States, Russia, Türkiye]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: [Furnace-grown crystals sold as natural]
similar_crystals:
  - slug: sulfur
    distinction: >-
      Sulfur is much lighter and does not split into pearly leaves.
  - slug: realgar
    distinction: >-
      Realgar is red; the two often grow together and are both toxic.
artwork:
  shape: cluster
  pattern: cloudy
  colours: ["#F2B313", "#DB7A14"]
