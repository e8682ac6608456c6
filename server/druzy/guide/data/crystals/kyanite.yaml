name: Kyanite
aliases: [Blue kyanite, Disthene, Cyanite]
summary: Bladed blue aluminium silicate
description: >-
  These streaky blue blades grow when clay-rich rock is squeezed deep under mountains. It has two
  hardnesses: a steel point scratches it along the blade but skids across the width.
colours: [blue, white, grey]
chakra_tags: [throat, third_eye]
intention_tags: [communication, clarity, intuition]
zodiac_signs: [aries, taurus, libra]
hardness_min: 4.5
hardness_max: 7
composition: Al₂SiO₅
streak: white
lustres: [vitreous, pearly]
transparencies: [translucent, transparent, opaque]
specific_gravity_min: 3.53
specific_gravity_max: 3.68
crystal_system: triclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Said to bring all the chakras into line, it is one of the few stones that practitioners believe
  never needs cleansing.
care_tips: >-
  Lay blades flat and never flex them, or they shed sharp splinters. Soaking can loosen the layers.
origins: [Brazil, Nepal, India, Kenya, Switzerland]
ethical_notes: ""
ethical_sources: []
treatments: [Oiled or resin-filled to hide cracks, Beads sometimes dyed]
imitations: ["Dyed quartz beads, with colour pooled in the cracks"]
similar_crystals:
  - slug: sapphire
    distinction: >-
      Sapphire lacks the silvery lengthwise streaks, and steel cannot scratch it in any direction.
  - slug: apatite
    distinction: >-
      Blue apatite leans towards teal and forms six-sided prisms or grainy lumps, never flat blades.
  - slug: aquamarine
    distinction: >-
      Aquamarine is paler, lighter in the hand and six-sided in cross-section.
artwork:
  shape: blade
  pattern: striped
  colours: ["#3468C0", "#C9DCF2"]
