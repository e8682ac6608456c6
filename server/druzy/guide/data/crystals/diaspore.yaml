name: Diaspore
aliases: [Zultanite, Csarite, Turkizite]
summary: Aluminium oxide hydroxide
description: >-
  Usually a drab ingredient of aluminium ore, it grows clear in the mountains of south-west Türkiye.
  Those gems shift from kiwi green by day to pinkish champagne by lamplight.
colours: [green, brown, pink, colourless]
chakra_tags: [third_eye]
intention_tags: [change, clarity]
zodiac_signs: [gemini, pisces]
hardness_min: 6.5
hardness_max: 7
composition: AlO(OH)
streak: white
lustres: [vitreous, pearly]
transparencies: [transparent, translucent]
specific_gravity_min: 3.2
specific_gravity_max: 3.5
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Because it looks different in every room, it has been adopted as a charm for seeing another point
  of view.
care_tips: >-
  It splits cleanly in one direction, so spare it knocks, steam and ultrasonic baths. Strong heat
  makes it crackle apart.
origins: [Türkiye, Afghanistan, Russia, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Colour-change glass, with a much louder green-to-orange shift"]
similar_crystals:
  - slug: alexandrite
    distinction: Alexandrite changes from bluish green to purple-red and is much harder.
artwork:
  shape: blade
  pattern: cloudy
  colours: ["#A9B36B", "#E0B198"]
