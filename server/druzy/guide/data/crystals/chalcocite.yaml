name: Chalcocite
aliases: [Copper glance, Chalcosine, Redruthite]
summary: Copper sulfide
description: >-
  Sooty and unassuming, it is nearly 80% copper and among the most profitable ores there are. Good
  crystals are scarce, and most came from mines now closed in Cornwall, Connecticut and Wisconsin.
colours: [grey, black, blue]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2.5
hardness_max: 3
composition: Cu₂S
streak: black
lustres: [metallic, dull]
transparencies: [opaque]
specific_gravity_min: 5.5
specific_gravity_max: 5.8
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  The black smudge that it leaves on fingers is a copper compound, so wash before you eat.
properties: >-
  Blue-tarnished crystals from Wisconsin's short-lived Flambeau mine are modern collectors'
  classics.
care_tips: >-
  Moist air grows a dull coat on the crystals. Store it dry, and do not try to polish the patina
  away.
origins: [United States, United Kingdom, Australia, Chile, Kazakhstan]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: bornite
    distinction: Bornite is bronze on a fresh break, where chalcocite is lead grey.
  - slug: acanthite
    distinction: Acanthite is heavier and cuts cleanly without crumbling.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#454B56", "#1D2129"]
