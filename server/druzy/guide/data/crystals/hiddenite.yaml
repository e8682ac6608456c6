name: Hiddenite
aliases: [Green spodumene, Lithia emerald]
summary: Green spodumene
description: >-
  Kunzite's green sister was found in North Carolina around 1879, and a village there now bears its
  name. Purists keep the word for crystals coloured by chromium, but shops apply it to paler Afghan
  ones too.
colours: [green, yellow]
chakra_tags: [heart]
intention_tags: [love, joy]
zodiac_signs: [scorpio, taurus]
hardness_min: 6.5
hardness_max: 7
composition: LiAlSi₂O₆
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.15
specific_gravity_max: 3.21
crystal_system: monoclinic
magnetism: none
variety_of: Spodumene
is_man_made: false
water_rating: safe
sunlight_rating: avoid
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Crystal lore makes it the stone of gratitude, for enjoying what is here without fretting about
  what comes next.
care_tips: >-
  Unless you know that chromium colours it, keep it in the dark, since other greens can fade in
  hours. It cleaves if knocked.
origins: [United States, Afghanistan, Pakistan, Brazil, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: [Irradiated to a vivid green that quickly fades]
imitations: []
similar_crystals:
  - slug: green-tourmaline
    distinction: >-
      Tourmaline is three-sided, while hiddenite forms flattened blades that split cleanly.
  - slug: prasiolite
    distinction: Prasiolite is lighter and breaks in curved chips.
artwork:
  shape: blade
  pattern: striped
  colours: ["#8FD19A", "#DDF3D2"]
