name: Beer quartz
aliases: [Beer citrine]
summary: Irradiated golden-brown quartz
description: >-
  A gem-trade name for clear quartz that has been irradiated and gently heated to the colour of pale
  ale. Dealers sell neighbouring shades from the same process as whisky, cognac and champagne
  quartz.
colours: [yellow, brown, gold]
chakra_tags: [solar_plexus]
intention_tags: [joy]
zodiac_signs: []
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous]
transparencies: [transparent]
specific_gravity_min: 2.65
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Too new to have traditions of its own, it borrows citrine's reputation for good cheer.
care_tips: >-
  Strong sun or a jeweller's torch can undo the induced colour, so mention the treatment before any
  repair.
origins: [Brazil]
ethical_notes: ""
ethical_sources: []
treatments: [Colour produced by gamma irradiation and heat]
imitations: ["Amber-coloured glass, which may show swirls"]
similar_crystals:
  - slug: citrine
    distinction: Citrine is a cleaner yellow or orange, without the olive-brown cast.
  - slug: smoky-quartz
    distinction: Smoky quartz is greyer and lacks the golden glow.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#D3A03A", "#8A6420"]
