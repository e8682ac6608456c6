name: Amazonite
aliases: [Amazon stone, Amazon jade, Green microcline]
summary: Blue-green feldspar
description: >-
  Traces of lead and natural radiation turn microcline this lagoon green, and threads of white
  albite weave through it. Despite the name, no deposit is known on the Amazon river itself.
colours: [green, blue, white]
chakra_tags: [heart, throat]
intention_tags: [calm, communication, confidence]
zodiac_signs: [virgo, aquarius]
hardness_min: 6
hardness_max: 6.5
composition: KAlSi₃O₈
streak: white
lustres: [vitreous, pearly]
transparencies: [translucent, opaque]
specific_gravity_min: 2.56
specific_gravity_max: 2.58
crystal_system: triclinic
magnetism: none
variety_of: Microcline
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Egyptians cut it into amulets, and it is now worn as a reminder to speak frankly and keep one's
  boundaries.
care_tips: >-
  It splits along flat planes when knocked, so take bracelets off for chores. Lukewarm suds are
  fine, but heat can bleach it.
origins: [Brazil, Madagascar, United States, Russia, Ethiopia]
ethical_notes: ""
ethical_sources: []
treatments: [Waxed or resin-impregnated to hide cracks]
imitations: ["Dyed quartzite, which looks sugary and lacks white streaks"]
similar_crystals:
  - slug: turquoise
    distinction: >-
      Turquoise is waxy with dark veins; amazonite has fine white streaks and glints when tilted.
  - slug: larimar
    distinction: Larimar is bluer, with rounded white patterns like sunlight on a pool floor.
  - slug: chrysoprase
    distinction: Chrysoprase is an even, glowing apple green with no streaks.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#5CC5B5", "#E6F5EE"]
