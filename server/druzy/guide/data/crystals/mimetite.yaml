name: Mimetite
aliases: [Campylite, Mimetesite]
summary: Lead arsenate chloride
description: >-
  Its name means imitator, because it so resembles pyromorphite. Mexico yields egg-yolk mounds, and
  Cumbria the curved orange barrels known as campylite.
colours: [yellow, orange, brown, green]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 3.5
hardness_max: 4
composition: Pb₅(AsO₄)₃Cl
streak: white
lustres: [resinous, adamantine]
transparencies: [translucent, transparent]
specific_gravity_min: 7.1
specific_gravity_max: 7.3
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: toxic
toxicity_note: >-
  It contains both lead and arsenic, and can look like sweets. Lock it away from children and wash
  after any contact.
properties: >-
  Colour is the whole attraction: the clear yellow crystals from Tsumeb are among the most coveted
  of all minerals.
care_tips: >-
  It is far heavier than it looks and easy to fumble. Show it in a closed case and move the case,
  not the stone.
origins: [Mexico, Namibia, China, United Kingdom, Thailand]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: pyromorphite
    distinction: >-
      Pyromorphite is more often green, with hollow-ended barrels; yellow pieces need analysis.
  - slug: vanadinite
    distinction: >-
      Vanadinite is usually red, in crisp, flat-topped hexagons.
artwork:
  shape: botryoidal
  pattern: plain
  colours: ["#F4B81C", "#E07B1A"]
