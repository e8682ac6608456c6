name: Titanite
aliases: [Sphene]
summary: Calcium titanium silicate
description: >-
  Its flat, wedge-shaped crystals gave it the older name sphene, from the Greek for wedge. Cut
  stones throw more rainbow fire than diamond, over a body of lime green or brandy brown.
colours: [green, yellow, brown]
chakra_tags: [third_eye, solar_plexus]
intention_tags: [clarity]
zodiac_signs: [sagittarius]
hardness_min: 5
hardness_max: 5.5
composition: CaTiSiO₅
streak: white
lustres: [adamantine, resinous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.48
specific_gravity_max: 3.6
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Contemporary lore makes it a study stone, kept at hand when learning a language or any other large
  subject.
care_tips: >-
  Thin edges chip and facets wear quickly, so set it in a pendant and keep acids and sweat off the
  surface.
origins: [Pakistan, Madagascar, Brazil, Austria, Russia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: peridot
    distinction: Peridot has a gentler shine and almost no rainbow fire.
  - slug: demantoid
    distinction: Demantoid has similar fire, but its back facets do not look doubled.
artwork:
  shape: blade
  pattern: plain
  colours: ["#A9BC32", "#C7862A"]
