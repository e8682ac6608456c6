name: Morganite
aliases: [Pink beryl, Rose beryl, Pink emerald]
summary: Peach-pink beryl
description: >-
  A trace of manganese gives emerald's sister her blush. The crystals tend to be squat six-sided
  tablets, and were named in 1910 for the banker and gem collector J. P. Morgan.
colours: [pink, orange]
chakra_tags: [heart]
intention_tags: [love, calm]
zodiac_signs: [libra, taurus, pisces]
hardness_min: 7.5
hardness_max: 8
composition: Be₃Al₂Si₆O₁₈
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.67
specific_gravity_max: 2.9
crystal_system: hexagonal
magnetism: none
variety_of: Beryl
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It stands for tender, lasting affection, a belief that has helped its rise as an engagement stone.
care_tips: >-
  So pale a gem looks grey once soap builds up behind it, so brush the setting often. Sun can turn
  peach stones pinker.
origins: [Brazil, Madagascar, Afghanistan, Mozambique, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Heated to remove the peach tone, Irradiated to strengthen the colour]
imitations: [Peach glass or cubic zirconia, Dyed quartz sold as morganite beads]
similar_crystals:
  - slug: rose-quartz
    distinction: >-
      Rose quartz is always a little misty and almost never shows crystal faces.
  - slug: kunzite
    distinction: >-
      Kunzite is a cooler lilac-pink and is noticeably heavier.
  - slug: pink-tourmaline
    distinction: >-
      Tourmaline is usually a stronger pink, in long crystals with grooved sides.
artwork:
  shape: column
  pattern: plain
  colours: ["#F7C8BE", "#EDA5AE"]
