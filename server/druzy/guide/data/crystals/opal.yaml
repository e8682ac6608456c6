name: Opal
aliases: [Precious opal, White opal, Crystal opal, Australian opal, Light opal]
summary: Silica with a play of colour
description: >-
  Its shifting colours come from minute spheres of silica, stacked as neatly as oranges, that split
  white light. Larger spheres are needed to make red, the rarest flash.
colours: [white, multicolour, blue, green]
chakra_tags: [crown, sacral]
intention_tags: [creativity, joy, love]
zodiac_signs: [libra, scorpio]
hardness_min: 5.5
hardness_max: 6.5
composition: SiO₂·nH₂O
streak: white
lustres: [vitreous, waxy, resinous]
transparencies: [translucent, opaque, transparent]
specific_gravity_min: 1.98
specific_gravity_max: 2.25
crystal_system: amorphous
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Romans thought it the luckiest of gems; its unlucky name is usually blamed on a Walter Scott novel
  of 1829.
care_tips: >-
  Heat and very dry air can craze it. Never soak a doublet or triplet, as water clouds the glue.
origins: [Australia, Ethiopia, Mexico, Brazil, Slovakia]
ethical_notes: ""
ethical_sources: []
treatments:
  - Thin slices glued into doublets and triplets
  - Darkened with smoke or with sugar and acid
imitations:
  - Lab-grown opal, with a snakeskin pattern and columns of colour
  - Foil flakes in glass or resin
similar_crystals:
  - slug: opalite
    distinction: >-
      Opalite has a single blue-to-amber haze and no separate patches of colour.
  - slug: ethiopian-opal
    distinction: >-
      Most Ethiopian opal absorbs water and feels tacky to a damp finger; Australian opal does not.
  - slug: rainbow-moonstone
    distinction: >-
      Rainbow moonstone is heavier and flashes in flat sheets, mainly blue.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#EEF2F4", "#4FD0C8"]
