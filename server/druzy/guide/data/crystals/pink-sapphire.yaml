name: Pink sapphire
aliases: [Pink corundum]
summary: Pink gem corundum
description: >-
  With a little more chromium it would be a ruby, and buyers and sellers have long argued over where
  the line falls. It was scarce until finds in Madagascar in the late 1990s.
colours: [pink, purple]
chakra_tags: [heart]
intention_tags: [love, confidence]
zodiac_signs: [libra, taurus, virgo]
hardness_min: 9
hardness_max: 9
composition: Al₂O₃
streak: white
lustres: [vitreous, adamantine]
transparencies: [transparent, translucent]
specific_gravity_min: 3.95
specific_gravity_max: 4.1
crystal_system: trigonal
magnetism: none
variety_of: Corundum
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  It joins sapphire's old meaning of faithfulness to a newer one, that tenderness can be tough.
care_tips: >-
  Warm suds and a toothbrush are enough. If it was very cheap it may be glass-filled, so keep acids
  and bleach away.
origins: [Madagascar, Sri Lanka, Myanmar, Tanzania]
ethical_notes: >-
  Sapphires from Madagascar, a leading source of pink stones, are on the US Department of Labor's
  list of goods made with child labour. The listing concerns the country and says nothing of
  individual mines or sellers.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: [Commonly heated to reduce purple, Cheap stones filled with lead glass]
imitations: ["Flame-fusion synthetic sapphire, flawless and very cheap", Pink cubic zirconia]
similar_crystals:
  - slug: ruby
    distinction: >-
      The mineral is the same, and only a dominant red earns the name ruby.
  - slug: spinel
    distinction: >-
      Through a dichroscope spinel shows one colour and sapphire two.
artwork:
  shape: point
  pattern: plain
  colours: ["#EE6AA7", "#F9B5D3"]
