name: Ruby in zoisite
aliases: [Ruby zoisite, Anyolite, Tanganyika artstone]
summary: Ruby in green zoisite
description: >-
  Grass-green zoisite peppered with black amphibole and studded with opaque rubies. It comes from
  the Longido district of Tanzania, and carvers plan whole figures around the red patches.
colours: [green, red, black]
chakra_tags: [heart, third_eye]
intention_tags: [energy, joy, creativity]
zodiac_signs: [gemini, aries]
hardness_min: 6
hardness_max: 9
composition: Corundum (Al₂O₃) in zoisite, with black amphibole
streak: white
lustres: [vitreous, dull]
transparencies: [opaque]
specific_gravity_min: 3.2
specific_gravity_max: 3.6
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its clashing colours are taken as a sign that opposites can thrive together, which makes it a
  popular gift for couples.
care_tips: >-
  Cracks tend to start where the red meets the green, so clean it with a brush instead of an
  ultrasonic bath.
origins: [Tanzania]
ethical_notes: ""
ethical_sources: []
treatments: [Waxed to even out the polish]
imitations: ["Dyed quartzite beads, with colour pooled between the grains"]
similar_crystals:
  - slug: ruby-in-fuchsite
    distinction: Fuchsite is a paler, glittery green, often with blue rims and few black flecks.
  - slug: unakite
    distinction: Unakite has salmon feldspar in olive green, with no crimson.
  - slug: dragon-blood-stone
    distinction: Dragon blood stone has brick-red patches that stay dark under ultraviolet light.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#3F9A55", "#B01E55"]
