name: Magnetic hematite
aliases: [Hematine, Hemalyke, Hemalike, Magnetic haematite]
summary: Man-made ceramic magnet
description: >-
  The mirror-grey beads that snap together in gift shops are pressed from iron oxide powder, fired
  and magnetised. Natural hematite barely responds to a magnet at all.
colours: [grey, black, silver]
chakra_tags: [root]
intention_tags: [grounding, protection]
zodiac_signs: [aries, aquarius]
hardness_min: 5.5
hardness_max: 6.5
composition: Barium or strontium ferrite, (Ba,Sr)Fe₁₂O₁₉
streak: brown
lustres: [metallic]
transparencies: [opaque]
specific_gravity_min: 4.8
specific_gravity_max: 5.1
crystal_system: hexagonal
magnetism: strong
variety_of: ""
is_man_made: true
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Swallowed magnets can clamp together inside the gut and need emergency care. Keep pieces from
  children, pets and pacemakers.
properties: >-
  Wearers give it the grounding role of natural hematite, with the pull read as a symbol of
  attraction.
care_tips: >-
  Slide pieces apart and ease them together, as they chip when they collide. Store them away from
  watches and bank cards.
origins: [China]
ethical_notes: ""
ethical_sources: []
treatments: [Coated for a rainbow or gold finish]
imitations: []
similar_crystals:
  - slug: hematite
    distinction: >-
      Two pieces of real hematite will not cling to each other.
  - slug: lodestone
    distinction: >-
      Lodestone is rough and dull, with a much feebler pull.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#60656D", "#1E2024"]
