name: Actinolite
aliases: [Byssolite, Smaragdite]
summary: Green calcium amphibole
description: >-
  Named from the Greek for ray, it shoots through talc and schist in sprays of bottle-green blades.
  When its fibres are matted tightly together instead, the result is nephrite jade.
colours: [green, black, grey]
chakra_tags: [heart]
intention_tags: [protection]
zodiac_signs: [scorpio]
hardness_min: 5
hardness_max: 6
composition: Ca₂(Mg,Fe)₅Si₈O₂₂(OH)₂
streak: white
lustres: [vitreous, silky]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 3
specific_gravity_max: 3.44
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  Hair-like actinolite is a form of asbestos, and bladed pieces can carry fibres too. Keep it boxed,
  away from children, and never cut or brush it.
properties: >-
  Crystal workers picture its rays as a shield and keep it to ward off other people's ill will.
care_tips: >-
  Splinters slide easily into skin, so lift it by the matrix. Anything furry or silky belongs in a
  sealed box.
origins: [Austria, Pakistan, Namibia, United States, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: epidote
    distinction: Epidote is a yellower pistachio green and forms stouter crystals.
  - slug: green-tourmaline
    distinction: >-
      Tourmaline has a rounded triangular cross-section and does not split into splinters.
artwork:
  shape: blade
  pattern: striped
  colours: ["#3F7D4B", "#173D26"]
