name: Rhyolite
aliases: [Wonderstone, Liparite]
summary: Silica-rich volcanic rock
description: >-
  Granite's quick-cooled twin erupts as lava so stiff that it folds like toffee. The swirls survive
  in the rock, often joined by bands of iron stain and pockets of agate or topaz.
colours: [brown, pink, grey, yellow]
chakra_tags: [solar_plexus, root]
intention_tags: [change, creativity]
zodiac_signs: [sagittarius]
hardness_min: 6
hardness_max: 7
composition: Fine-grained quartz and alkali feldspar
streak: white
lustres: [dull, waxy]
transparencies: [opaque]
specific_gravity_min: 2.4
specific_gravity_max: 2.6
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its volcanic birth has earned it a modern reputation as a companion for starting life afresh.
care_tips: >-
  Porous layers soak up oil and keep the mark, so clean it with plain water and let it air for a
  day.
origins: [United States, Mexico, Australia, Iceland, New Zealand]
ethical_notes: ""
ethical_sources: []
treatments: [Sealed with wax or resin for a shine]
imitations: []
similar_crystals:
  - slug: picture-jasper
    distinction: >-
      Picture jasper is sandy brown with dark, branching marks and lacks small glassy crystals.
  - slug: porphyry
    distinction: Porphyry is crowded with large, blocky feldspar crystals.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#B9786A", "#E8CFA8"]
