name: Alexandrite
aliases: [Colour-change chrysoberyl]
summary: Chrysoberyl that changes colour
description: >-
  Chromium makes it bluish green by day and raspberry red by candlelight. It was found in the Urals
  in the 1830s and named for the future Tsar Alexander II; large, cheap stones are never natural.
colours: [green, purple, red]
chakra_tags: [heart, crown]
intention_tags: [change, joy, abundance]
zodiac_signs: [gemini, scorpio]
hardness_min: 8.5
hardness_max: 8.5
composition: BeAl₂O₄
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.7
specific_gravity_max: 3.78
crystal_system: orthorhombic
magnetism: none
variety_of: Chrysoberyl
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A June birthstone, it was thought a good omen in Russia, whose imperial red and green it wears.
care_tips: >-
  Tough enough for daily wear and a soapy scrub. To see the change, swap daylight for a filament
  bulb; many LEDs show it poorly.
origins: [Russia, Brazil, Sri Lanka, India, Tanzania]
ethical_notes: ""
ethical_sources: []
treatments: [Fractures occasionally oiled or filled]
imitations:
  - Synthetic colour-change sapphire, which goes from grey-blue to purple
  - Laboratory-grown alexandrite
  - Colour-change glass
similar_crystals:
  - slug: sapphire
    distinction: Colour-change sapphire shifts from blue to purple, with no true green.
  - slug: garnet
    distinction: >-
      Colour-change garnet looks the same from every side; alexandrite shifts hue as it is turned.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#1F8A7A", "#8E2F6B"]
