name: Melanite
aliases: [Black garnet, Black andradite, Titanian andradite]
summary: Black titanium-rich garnet
description: >-
  Titanium darkens this garnet to the gloss of patent leather. Crystals from Mali are so sharp and
  bright that people assume their twelve faces have been polished.
colours: [black]
chakra_tags: [root]
intention_tags: [protection, grounding]
zodiac_signs: [scorpio]
hardness_min: 6.5
hardness_max: 7
composition: Ca₃(Fe,Ti)₂(SiO₄)₃
streak: white
lustres: [vitreous, adamantine, resinous]
transparencies: [opaque]
specific_gravity_min: 3.7
specific_gravity_max: 3.9
crystal_system: cubic
magnetism: weak
variety_of: Andradite
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Once cut for mourning jewellery, it is now said to help its owner set down a grudge.
care_tips: >-
  Every smear shows on those black faces; a spectacle cloth brings the mirror back.
origins: [Mali, Italy, Mexico, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: black-tourmaline
    distinction: >-
      Tourmaline grows as long grooved columns, never as ball-shaped crystals.
  - slug: magnetite
    distinction: >-
      Magnetite leaps to a magnet and leaves a black streak.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#151517", "#45434A"]
