name: Hauyne
aliases: [Hauynite]
summary: Electric-blue sodalite relative
description: >-
  Grains of an almost unreal neon blue are picked from the pumice of Germany's Eifel volcanoes. They
  are so small that a cut stone of half a carat is considered large.
colours: [blue, white, green]
chakra_tags: [throat]
intention_tags: [communication]
zodiac_signs: []
hardness_min: 5
hardness_max: 6
composition: Na₃Ca(Si₃Al₃)O₁₂(SO₄)
streak: white
lustres: [vitreous, greasy]
transparencies: [transparent, translucent]
specific_gravity_min: 2.4
specific_gravity_max: 2.5
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Gem collectors chase it for the colour, and for a name that honours Haüy, the father of
  crystallography.
care_tips: >-
  The grains are brittle and very easy to lose. Keep them in a gem jar, and do not squeeze them with
  metal tweezers.
origins: [Germany, Italy, Afghanistan, Tanzania]
ethical_notes: ""
ethical_sources: []
treatments: [Fractures sometimes filled with wax, Loose grains glued on to pumice]
imitations: []
similar_crystals:
  - slug: lazurite
    distinction: Lazurite is opaque and usually sits in white marble with pyrite.
  - slug: sodalite
    distinction: Sodalite is a darker navy and comes in large veined masses.
artwork:
  shape: cubes
  pattern: plain
  colours: ["#1257E8", "#5FA8FF"]
