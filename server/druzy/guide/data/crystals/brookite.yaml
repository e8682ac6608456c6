name: Brookite
aliases: [Arkansite]
summary: Titanium dioxide
description: >-
  The rarest of the three familiar forms of titanium dioxide grows as wafer-thin, red-brown blades,
  often with a black hourglass inside. In Arkansas it makes stout black crystals instead.
colours: [brown, red, black]
chakra_tags: [crown]
intention_tags: [energy]
zodiac_signs: []
hardness_min: 5.5
hardness_max: 6
composition: TiO₂
streak: white
lustres: [adamantine, metallic]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 4.08
specific_gravity_max: 4.18
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Crystal sellers describe it as an awakening stone; collectors want a clear blade standing upright
  on quartz.
care_tips: >-
  Even a running tap can snap a blade. Use an air puffer, and light it from behind to show the
  hourglass.
origins: [Pakistan, United States, Russia, Switzerland, United Kingdom]
ethical_notes: ""
ethical_sources: []
treatments: [Detached blades glued back on to the matrix]
imitations: []
similar_crystals:
  - slug: rutile
    distinction: Rutile grows as needles and elbowed prisms, not flat plates.
  - slug: anatase
    distinction: Anatase makes steep double pyramids, often dark blue.
artwork:
  shape: blade
  pattern: striped
  colours: ["#A5481F", "#2B1710"]
