name: Sylvite
aliases: [Sylvine]
summary: Natural potassium chloride
description: >-
  One of the last salts to crystallise as a sea dries up, often stained orange-red by hematite. It
  is mined on a huge scale as potash, and most ends up on fields as fertiliser.
colours: [colourless, white, orange, red]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2
hardness_max: 2
composition: KCl
streak: white
lustres: [vitreous, greasy]
transparencies: [transparent, translucent]
specific_gravity_min: 1.99
specific_gravity_max: 1.99
crystal_system: cubic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Specimens are not food: the salt dissolves readily and is harmful in quantity. Keep it where
  children and pets cannot lick it.
properties: >-
  No charms are made of something so soluble, but a sharp cube that has survived for decades is a
  collector's pride.
care_tips: >-
  Humid air alone will melt its corners. Seal it in a jar with silica gel and touch it only with dry
  gloves.
origins: [Canada, Germany, Russia, Belarus, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: halite
    distinction: >-
      Halite powders when scratched, while sylvite takes a smoother groove and is slightly lighter.
artwork:
  shape: cubes
  pattern: cloudy
  colours: ["#F4E6DC", "#E0764A"]
