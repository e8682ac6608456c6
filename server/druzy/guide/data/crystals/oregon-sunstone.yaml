name: Oregon sunstone
aliases: [Copper sunstone, Plush diamond]
summary: Feldspar glittering with copper
description: >-
  Real copper floats inside this clear feldspar from Oregon's high desert. The larger platelets make
  a rosy shimmer, while the very smallest colour the gem red or green.
colours: [yellow, pink, red, green]
chakra_tags: [sacral, solar_plexus]
intention_tags: [joy, confidence, energy]
zodiac_signs: [leo, libra]
hardness_min: 6
hardness_max: 6.5
composition: (Ca,Na)(Al,Si)₄O₈ with copper
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.68
specific_gravity_max: 2.72
crystal_system: triclinic
magnetism: none
variety_of: Labradorite
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It shares in sunstone's reputation for warmth and generosity, and is a point of local pride as the
  state gem.
care_tips: >-
  Choose a setting that guards the edges, and clean it by hand, as vibration can open a cleavage.
origins: [United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: [Pale feldspar diffused with copper and sold as andesine, Goldstone glass]
similar_crystals:
  - slug: sunstone
    distinction: >-
      Indian sunstone is cloudier, with coarser spangles of hematite.
  - slug: goldstone
    distinction: >-
      Goldstone is nearly opaque and packed with perfectly even glitter.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#F0C79A", "#C8503A"]
