name: Tremolite
aliases: [Hexagonite, Grammatite]
summary: Calcium magnesium amphibole
description: >-
  White blades and sunbursts that grow when dolomite is baked into marble, sometimes tinted green by
  chromium or lilac by manganese. Tightly matted it is nephrite, and in hair-like form it is
  asbestos.
colours: [white, grey, green, purple]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5
hardness_max: 6
composition: Ca₂Mg₅Si₈O₂₂(OH)₂
streak: white
lustres: [vitreous, silky]
transparencies: [translucent, transparent, opaque]
specific_gravity_min: 2.9
specific_gravity_max: 3.1
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  Fibrous tremolite is asbestos, and even solid crystals may carry fibres that cause cancer when
  inhaled. Keep it enclosed and away from children; never cut it.
properties: >-
  Mineral collectors chase the clear green crystals of Tanzania and the lilac ones of New York; it
  has little lore.
care_tips: >-
  Do not brush it or blow on it. Anything silky or splintery should stay in a sealed, labelled
  display box.
origins: [Tanzania, United States, Canada, Switzerland, Afghanistan]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: actinolite
    distinction: Actinolite is its darker green, iron-bearing relative.
  - slug: wollastonite
    distinction: >-
      Wollastonite cleaves at nearly right angles, while tremolite breaks to a diamond section.
artwork:
  shape: blade
  pattern: striped
  colours: ["#E7ECE2", "#9CC49A"]
