name: Blue chalcedony
aliases: [Namibian blue chalcedony, Turkish blue chalcedony]
summary: Misty blue microcrystalline quartz
description: >-
  There is no blue pigment in it: its minute structure scatters light much as the sky does. Hold a
  piece in front of a lamp and the lavender haze turns a warm peach.
colours: [blue, grey, purple]
chakra_tags: [throat]
intention_tags: [calm, communication]
zodiac_signs: [cancer, sagittarius]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Known as the speaker's stone, it comes with a tale that Roman orators wore it for eloquence.
care_tips: >-
  Being slightly porous, it can take up stains from cosmetics. Mild soap and a rinse bring back the
  glow.
origins: [Namibia, Türkiye, Malawi, United States, Indonesia]
ethical_notes: ""
ethical_sources: []
treatments: [Grey chalcedony dyed bright aqua or cobalt]
imitations: ["Milky blue glass, which may contain bubbles"]
similar_crystals:
  - slug: blue-lace-agate
    distinction: Blue lace agate has distinct white ribbons instead of an even haze.
  - slug: opalite
    distinction: Opalite is glassier, with a fiercer orange glow and often tiny bubbles.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#A3B8E3", "#D5DDF3"]
