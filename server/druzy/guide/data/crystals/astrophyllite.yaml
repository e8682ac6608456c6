name: Astrophyllite
aliases: []
summary: Bronze titanium silicate
description: >-
  Its name means star leaf, for the bronze blades that radiate through pale rock like fireworks.
  First found on a Norwegian island, it now comes mainly from the Khibiny mountains of Arctic
  Russia.
colours: [brown, gold, black]
chakra_tags: [third_eye, crown]
intention_tags: [change, intuition]
zodiac_signs: [scorpio]
hardness_min: 3
hardness_max: 4
composition: K₂NaFe₇Ti₂Si₈O₂₆(OH)₄F
streak: yellow
lustres: [pearly, metallic, greasy]
transparencies: [translucent, opaque]
specific_gravity_min: 3.2
specific_gravity_max: 3.4
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Those who work with it say that its starbursts stand for finding your bearings in a dark stretch
  of life.
care_tips: >-
  The blades flake like brittle mica. Wipe along them, never across, and do not let the stone soak.
origins: [Russia, Norway, Canada, United States, Greenland]
ethical_notes: ""
ethical_sources: []
treatments: [Resin-stabilised before polishing]
imitations: ["Blue-flashing amphibole rock, often mislabelled as astrophyllite"]
similar_crystals:
  - slug: arfvedsonite
    distinction: >-
      Stones sold as arfvedsonite flash silver-blue on black; astrophyllite is coppery gold.
  - slug: biotite
    distinction: Biotite peels into springy sheets, while astrophyllite snaps.
artwork:
  shape: blade
  pattern: striped
  colours: ["#B67A2E", "#33241A"]
