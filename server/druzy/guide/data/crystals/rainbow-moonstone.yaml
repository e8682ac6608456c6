name: Rainbow moonstone
aliases: [White labradorite]
summary: White labradorite feldspar
description: >-
  Despite the name, this is a pale labradorite. Microscopic layers inside the milky stone throw back
  flashes of blue, and sometimes gold or green, often among black specks of tourmaline.
colours: [white, colourless, blue]
chakra_tags: [crown, third_eye]
intention_tags: [intuition, change, calm]
zodiac_signs: [cancer, libra]
hardness_min: 6
hardness_max: 6.5
composition: (Ca,Na)(Al,Si)₄O₈
streak: white
lustres: [vitreous, pearly]
transparencies: [translucent, transparent]
specific_gravity_min: 2.68
specific_gravity_max: 2.72
crystal_system: triclinic
magnetism: none
variety_of: Labradorite
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It has borrowed moonstone's lunar lore, and many people set it out at the new moon to mark a
  beginning.
care_tips: >-
  One sharp knock can split it along a cleavage, so choose a protective setting for a ring and wash
  it by hand.
origins: [India, Madagascar, Sri Lanka]
ethical_notes: ""
ethical_sources: []
treatments: [Dark backing to strengthen the flash]
imitations: ["Opalite glass, which glows evenly instead of flashing"]
similar_crystals:
  - slug: moonstone
    distinction: >-
      True moonstone has a soft, floating glow rather than sharp patches of blue and green.
  - slug: opalite
    distinction: Opalite is flawless glass that turns amber against the light and may hold bubbles.
  - slug: labradorite
    distinction: Ordinary labradorite has the same flash on a dark grey body.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#F1F3F7", "#7FB2F0"]
