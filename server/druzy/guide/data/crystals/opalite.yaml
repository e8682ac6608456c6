name: Opalite
aliases: [Sea opal, Opal glass, Opalite moonstone, Argenon]
summary: Man-made opalescent glass
description: >-
  This factory glass looks milky blue on a dark cloth and amber against a lamp, for the same reason
  that the sky is blue and sunsets are orange. It contains no opal.
colours: [white, blue, orange]
chakra_tags: [third_eye, crown]
intention_tags: [calm, change, communication]
zodiac_signs: [cancer, libra]
hardness_min: 5
hardness_max: 6
composition: Glass with light-scattering particles
streak: white
lustres: [vitreous]
transparencies: [translucent, transparent]
specific_gravity_min: 2.4
specific_gravity_max: 2.6
crystal_system: amorphous
magnetism: none
variety_of: ""
is_man_made: true
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Though it has no past to draw on, fans have adopted it as a gentle companion for times of
  transition.
care_tips: >-
  Treat it like a drinking glass: washing is harmless, but points chip and hot water can crack a
  cold piece.
origins: [China]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: moonstone
    distinction: >-
      Moonstone's sheen appears only at certain angles, and it never contains round bubbles.
  - slug: opal
    distinction: >-
      Precious opal flickers with distinct patches of several colours.
  - slug: rainbow-moonstone
    distinction: >-
      Rainbow moonstone is full of natural cracks and does not turn amber when backlit.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#CFE4F7", "#FAD9B8"]
