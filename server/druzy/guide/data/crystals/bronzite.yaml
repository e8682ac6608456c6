name: Bronzite
aliases: [Bronzite enstatite]
summary: Bronze-sheened pyroxene
description: >-
  An iron-bearing enstatite, chocolate brown until the light catches it. Then films of iron oxide
  along its cleavage planes light up in patches, like flakes of old bronze.
colours: [brown, gold, black]
chakra_tags: [root, sacral]
intention_tags: [protection, grounding, confidence]
zodiac_signs: [leo]
hardness_min: 5
hardness_max: 6
composition: (Mg,Fe)₂Si₂O₆
streak: white
lustres: [vitreous, pearly, metallic]
transparencies: [opaque]
specific_gravity_min: 3.2
specific_gravity_max: 3.5
crystal_system: orthorhombic
magnetism: weak
variety_of: Enstatite
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Dubbed the stone of courtesy, it is carried by those who have to stay polite and firm all day.
care_tips: >-
  Quartz will haze its polish in a shared pouch. After a wash, towel it dry so that the pits do not
  stay damp.
origins: [Brazil, Austria, South Africa, India, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: tigers-eye
    distinction: Tiger's eye shines in continuous silky bands; bronzite glints in scattered flakes.
  - slug: hypersthene
    distinction: Hypersthene is nearly black, with stripes of silver or violet sheen.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#523823", "#C2924A"]
