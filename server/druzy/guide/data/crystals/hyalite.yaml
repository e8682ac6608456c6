name: Hyalite
aliases: [Hyalite opal, Müller's glass, Glass opal]
summary: Clear, glassy opal
description: >-
  It looks like drops of water frozen on the rock, and is deposited by volcanic vapours. A trace of
  uranium makes many pieces glow a fierce green under UV, and a few even in daylight.
colours: [colourless, white, yellow, green]
chakra_tags: [crown]
intention_tags: [clarity, intuition]
zodiac_signs: [libra]
hardness_min: 5.5
hardness_max: 6
composition: SiO₂·nH₂O
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2
specific_gravity_max: 2.2
crystal_system: amorphous
magnetism: none
variety_of: Opal
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: caution
toxicity_note: >-
  Its trace of uranium gives very little radiation, but yellow crusts beside it may hold more. Avoid
  dust and wash your hands.
properties: >-
  Its secret glow has made it a modern symbol of talents that show only in the right light.
care_tips: >-
  The glassy crust is thin and pops off its rock if heated or pressed. Dust it with a soft, dry
  brush.
origins: [Mexico, Czechia, Hungary, Namibia, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: chalcedony
    distinction: Bubbly chalcedony is waxy and clouded, never as clear as glass.
artwork:
  shape: botryoidal
  pattern: plain
  colours: ["#E8F6EE", "#9BEF7A"]
