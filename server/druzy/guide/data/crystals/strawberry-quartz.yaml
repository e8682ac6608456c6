name: Strawberry quartz
aliases: [Pink aventurine, Tanzberry quartz]
summary: Quartz with red flecks
description: >-
  Red flakes and needles of iron oxide hang in the quartz like seeds in jam. True crystals are
  scarce, and most tumbles with this label are a glittery pink quartzite.
colours: [pink, red]
chakra_tags: [heart]
intention_tags: [love, joy]
zodiac_signs: [libra]
hardness_min: 7
hardness_max: 7
composition: SiO₂ with iron oxide inclusions
streak: white
lustres: [vitreous]
transparencies: [translucent, transparent]
specific_gravity_min: 2.65
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Bracelets of it are worn across East Asia in the hope of attracting romance and good company.
care_tips: >-
  Its colour is locked in solid specks and will not wash out, so pink rinse water means that the
  piece was dyed.
origins: [Kazakhstan, Mexico, Tanzania, Brazil]
ethical_notes: ""
ethical_sources: []
treatments: [Pale beads sometimes dyed]
imitations:
  - Cherry quartz glass, with wisps and bubbles
  - Dyed crackle quartz, coloured only along the cracks
similar_crystals:
  - slug: cherry-quartz
    distinction: >-
      Cherry quartz is glass with smeared red swirls; a lens shows bubbles instead of flakes.
  - slug: rose-quartz
    distinction: Rose quartz is an even, misty pink with no specks.
  - slug: fire-quartz
    distinction: Fire quartz has larger rusty plumes and patches within clear areas.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#E58A96", "#B5283E"]
