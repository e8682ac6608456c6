name: Phlogopite
aliases: [Amber mica, Bronze mica, Magnesium mica]
summary: Bronze magnesium mica
description: >-
  Named from the Greek for fiery-looking, it forms six-sided books with a coppery gleam in marble.
  Look at a small lamp through a thin sheet and you may see a star.
colours: [brown, gold, yellow]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2
hardness_max: 2.5
composition: KMg₃(AlSi₃O₁₀)(OH,F)₂
streak: white
lustres: [pearly, vitreous]
transparencies: [translucent, transparent]
specific_gravity_min: 2.78
specific_gravity_max: 2.85
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It is collected for sheer size and for the clear, cognac-coloured crystals of Afghanistan more
  than for any lore.
care_tips: >-
  Never fix it with putty or tape, which pulls off the outer leaves. Keep the book dry and lying
  flat.
origins: [Canada, Madagascar, Russia, Afghanistan]
ethical_notes: >-
  Madagascar is a major source, and its mica appears on the US Department of Labor's list of goods
  produced with child labour. The entry covers mica of every kind and identifies no sellers.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: []
imitations: []
similar_crystals:
  - slug: biotite
    distinction: >-
      Biotite is nearly black; a flake of phlogopite is the colour of tea.
  - slug: muscovite
    distinction: >-
      Muscovite is more silvery and belongs in granite, not marble.
artwork:
  shape: blade
  pattern: striped
  colours: ["#A86A2C", "#DDB066"]
