name: Rose quartz
aliases: [Pink quartz, Star rose quartz]
summary: Pink quartz
description: >-
  Its haze and its blush both come from mineral fibres far finer than a hair. It fills the cores of
  pegmatites in great masses without crystal faces, so nearly all shop points are cut to shape.
colours: [pink]
chakra_tags: [heart]
intention_tags: [love, calm, sleep]
zodiac_signs: [taurus, libra]
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous, greasy]
transparencies: [translucent]
specific_gravity_min: 2.65
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  No stone is more closely tied to love in modern lore, and feng shui followers keep a pair of
  pieces in the bedroom.
care_tips: >-
  Some pieces pale on a sunny windowsill. Wash it in lukewarm water, as a hot tap can lengthen its
  natural cracks.
origins: [Brazil, Madagascar, Namibia, India, United States]
ethical_notes: >-
  A 2019 Guardian investigation in Madagascar described unregulated pits at risk of collapse, low
  pay and child labour. Ask the seller which country and mine a piece came from.
ethical_sources:
  - title: Longreads on the Guardian's 2019 investigation in Madagascar
    url: https://longreads.com/2019/09/25/your-healing-crystals-are-part-of-the-capitalist-exploitation-machine/
treatments: ["Dyed, with colour gathering in the cracks", Occasionally irradiated]
imitations: ["Pink glass, with round bubbles and swirls"]
similar_crystals:
  - slug: mangano-calcite
    distinction: Mangano calcite is chalkier, often banded, and cannot scratch glass.
  - slug: morganite
    distinction: Morganite is clearer, leans to peach and forms six-sided crystals.
  - slug: pink-amethyst
    distinction: Pink amethyst lines geodes with small, sparkling points.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#F4B6C4", "#FCE1E7"]
