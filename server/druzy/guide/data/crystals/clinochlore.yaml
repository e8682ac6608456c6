name: Clinochlore
aliases: [Ripidolite, Pennine, Penninite]
summary: Magnesium-rich chlorite
description: >-
  The commonest member of the chlorite family builds dark green, six-sided tablets that peel like
  mica. Bend a flake and it stays bent, where mica would spring back.
colours: [green, black, white]
chakra_tags: [heart]
intention_tags: [calm]
zodiac_signs: [taurus]
hardness_min: 2
hardness_max: 2.5
composition: Mg₅Al(AlSi₃O₁₀)(OH)₈
streak: white
lustres: [pearly, greasy, vitreous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 2.6
specific_gravity_max: 3.02
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Most of its lore has gone to its feathery variety, seraphinite; collectors like it as a foil for
  orange garnets.
care_tips: >-
  Pressure on the edges splays the leaves like a thumbed paperback, so hold crystals by their flat
  faces.
origins: [United States, Russia, Italy, Switzerland, Türkiye]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: biotite
    distinction: Biotite's flakes are brown against the light and elastic.
  - slug: fuchsite
    distinction: Fuchsite is a lighter, sparkling emerald green.
artwork:
  shape: blade
  pattern: striped
  colours: ["#35634A", "#9DBBA2"]
