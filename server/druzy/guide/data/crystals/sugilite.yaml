name: Sugilite
aliases: [Luvulite, Lavulite, Royal azel]
summary: Purple lithium silicate
description: >-
  First found in Japan in 1944 as drab yellowish grains, it became a gem when a Kalahari manganese
  mine struck a vivid purple seam. The translucent "gel" grade is the most costly.
colours: [purple, pink, black]
chakra_tags: [crown, third_eye]
intention_tags: [protection, love, intuition]
zodiac_signs: [virgo]
hardness_min: 5.5
hardness_max: 6.5
composition: KNa₂(Fe,Mn,Al)₂Li₃Si₁₂O₃₀
streak: white
lustres: [vitreous, waxy]
transparencies: [opaque, translucent]
specific_gravity_min: 2.74
specific_gravity_max: 2.8
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  New Age writers of the 1980s embraced it as a shelter for sensitive people who feel that they do
  not fit in.
care_tips: >-
  Most pieces are a patchwork of minerals, so give them a quick hand wash and avoid steam or
  ultrasonic cleaning.
origins: [South Africa, Japan, Australia]
ethical_notes: ""
ethical_sources: []
treatments: [Lower grades dyed or resin-filled]
imitations: ["Dyed magnesite or quartzite, with purple collected in cracks"]
similar_crystals:
  - slug: charoite
    distinction: Charoite has silky, swirling fibres, while sugilite is blotchy or evenly coloured.
  - slug: lepidolite
    distinction: Lepidolite sparkles with mica and is soft enough for a coin to mark.
  - slug: phosphosiderite
    distinction: Phosphosiderite is a paler orchid shade, and a knife scratches it readily.
artwork:
  shape: tumbled
  pattern: veined
  colours: ["#822E9C", "#2A1533"]
