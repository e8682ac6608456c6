name: Babingtonite
aliases: []
summary: Calcium iron silicate
description: >-
  Jet-black, sharp-edged wedges stand out against pale green prehnite in basalt cavities. Named
  after the Irish physician William Babington, it is the state mineral of Massachusetts.
colours: [black, green]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 5.5
hardness_max: 6
composition: Ca₂Fe₂Si₅O₁₄(OH)
streak: grey
lustres: [vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 3.3
specific_gravity_max: 3.4
crystal_system: triclinic
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Collectors made do with tiny crystals until Qiaojia in China began to yield blades several
  centimetres long.
care_tips: >-
  Rinse it quickly in distilled water, since tap water dries to pale spots on the black faces.
origins: [China, United States, India, Norway]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: ilvaite
    distinction: >-
      Ilvaite forms longer, grooved prisms with an almost metallic shine and a black streak.
  - slug: epidote
    distinction: Dark epidote shows yellow-green at the edges under a torch.
artwork:
  shape: blade
  pattern: plain
  colours: ["#1B1F1D", "#4E6B52"]
