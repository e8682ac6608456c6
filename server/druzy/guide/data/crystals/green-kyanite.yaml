name: Green kyanite
aliases: []
summary: Green aluminium silicate
description: >-
  Iron or vanadium turns kyanite sea green, sometimes leaving a blue stripe down the centre of the
  blade. A steel point scratches it lengthwise but skids when drawn across.
colours: [green, blue]
chakra_tags: [heart]
intention_tags: [calm, intuition]
zodiac_signs: [taurus, libra]
hardness_min: 4.5
hardness_max: 7
composition: Al₂SiO₅
streak: white
lustres: [vitreous, pearly]
transparencies: [translucent, transparent]
specific_gravity_min: 3.53
specific_gravity_max: 3.68
crystal_system: triclinic
magnetism: none
variety_of: Kyanite
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Walkers carry it to feel closer to wild places, and it is said to help in telling sincerity from
  charm.
care_tips: >-
  Blades splinter if they are flexed. Lay them flat, and blot rather than rub after a quick rinse.
origins: [Brazil, Tanzania, Kenya, India]
ethical_notes: ""
ethical_sources: []
treatments: [Beads are often stabilised with resin]
imitations: []
similar_crystals:
  - slug: actinolite
    distinction: Actinolite is darker, lighter in weight and usually grows in bundled needles.
  - slug: hiddenite
    distinction: Hiddenite is clearer and resists steel in every direction.
artwork:
  shape: blade
  pattern: striped
  colours: ["#6FB095", "#3F7FA6"]
