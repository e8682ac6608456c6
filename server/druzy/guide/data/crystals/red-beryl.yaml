name: Red beryl
aliases: [Bixbite, Red emerald]
summary: Rare manganese-red beryl
description: >-
  Emerald's rarest relative grew from hot vapour in the cracks of pale rhyolite. Stones fit for
  cutting come from one small area of Utah's Wah Wah Mountains, and most weigh under a carat.
colours: [red, pink]
chakra_tags: [heart, root]
intention_tags: [love, confidence]
zodiac_signs: [aries]
hardness_min: 7.5
hardness_max: 8
composition: Be₃Al₂Si₆O₁₈
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.66
specific_gravity_max: 2.7
crystal_system: hexagonal
magnetism: none
variety_of: Beryl
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Found only in the 20th century, it has no old legends, though recent lore links it with loyal,
  courageous love.
care_tips: >-
  Leave a crystal on its white matrix, where it is worth most, and keep cut stones out of ultrasonic
  cleaners.
origins: [United States]
ethical_notes: ""
ethical_sources: []
treatments: [Fractures filled with oil or resin]
imitations: ["Laboratory-grown red beryl, usually larger and cleaner"]
similar_crystals:
  - slug: pezzottaite
    distinction: >-
      Pezzottaite is a lighter raspberry pink, is denser and comes from pegmatite, not rhyolite.
  - slug: ruby
    distinction: Ruby is half as heavy again and usually glows red under ultraviolet light.
artwork:
  shape: column
  pattern: plain
  colours: ["#C81E4E", "#EE6A8C"]
