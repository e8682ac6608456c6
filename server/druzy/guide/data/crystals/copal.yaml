name: Copal
aliases: [Young amber, Copal amber, Kauri gum]
summary: Hardened tree resin
description: >-
  This is tree resin on its way to becoming amber, often only hundreds or thousands of years old. It
  is pale, very light and frequently full of trapped insects.
colours: [yellow, gold, orange]
chakra_tags: [solar_plexus, crown]
intention_tags: [clarity, protection]
zodiac_signs: [leo]
hardness_min: 1.5
hardness_max: 2
composition: Partly fossilised tree resin
streak: white
lustres: [resinous]
transparencies: [transparent, translucent]
specific_gravity_min: 1.03
specific_gravity_max: 1.08
crystal_system: amorphous
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The Maya and Aztecs burned copal as an offering, and its smoke is still said to guide souls home
  on the Day of the Dead.
care_tips: >-
  Perfume and alcohol turn the surface sticky. Keep it cool and shaded, or it will craze into fine
  cracks.
origins: [Colombia, Madagascar, New Zealand, Tanzania]
ethical_notes: ""
ethical_sources: []
treatments: [Heated under pressure to harden it or turn it green]
imitations: ["Cast plastic with a large, neatly posed insect"]
similar_crystals:
  - slug: amber
    distinction: >-
      A drop of acetone on a hidden spot makes copal tacky in seconds; amber barely reacts.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#F2CF63", "#B9791F"]
