name: Serpentine
aliases: [New jade, Antigorite, Bowenite, Lizardite, Healerite, Infinite stone, Olive jade]
summary: Green magnesium silicate group
description: >-
  When water works its way into rock from the Earth's mantle, the result is this waxy green stone,
  mottled like snakeskin. It carves easily and is the commonest stand-in for jade.
colours: [green, yellow, black]
chakra_tags: [heart]
intention_tags: [protection, change]
zodiac_signs: [gemini]
hardness_min: 2.5
hardness_max: 5.5
composition: Mg₃Si₂O₅(OH)₄
streak: white
lustres: [waxy, greasy, silky]
transparencies: [translucent, opaque]
specific_gravity_min: 2.44
specific_gravity_max: 2.62
crystal_system: monoclinic
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Rough pieces can carry silky veins of chrysotile asbestos. Solid polished stones are fine to hold,
  but never saw, sand or pick at it.
properties: >-
  Its snaky markings led people to carry it as a charm against serpents; now it is a symbol of
  shedding an old skin.
care_tips: >-
  Carvings bruise white when knocked and lose their shine to acids, so wipe them with nothing but a
  damp cloth.
origins: [China, Afghanistan, Peru, United Kingdom, South Africa]
ethical_notes: ""
ethical_sources: []
treatments: [Waxed, Dyed to resemble fine jade]
imitations: []
similar_crystals:
  - slug: nephrite
    distinction: Nephrite is heavier and resists a steel point that scratches most serpentine.
  - slug: soapstone
    distinction: Soapstone feels slippery and usually yields to a fingernail.
  - slug: jadeite
    distinction: Jadeite takes a glassier polish and is nearly a third heavier.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#9DB548", "#3F6234"]
