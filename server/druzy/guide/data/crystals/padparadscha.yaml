name: Padparadscha
aliases: [Padparadscha sapphire, Padparadja, Lotus sapphire]
summary: Pink-orange sapphire
description: >-
  The name comes from Sri Lanka and means lotus colour: a sapphire that is pink and orange at once.
  Laboratories still disagree about exactly which shades deserve it.
colours: [pink, orange]
chakra_tags: [heart, sacral]
intention_tags: [love, joy, creativity]
zodiac_signs: [libra]
hardness_min: 9
hardness_max: 9
composition: Al₂O₃
streak: white
lustres: [vitreous, adamantine]
transparencies: [transparent]
specific_gravity_min: 3.95
specific_gravity_max: 4.1
crystal_system: trigonal
magnetism: none
variety_of: Corundum
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Through the lotus it is associated with beauty rising out of muddy circumstances.
care_tips: >-
  In some stones the orange is unstable and shifts with light or dark storage. Ask for a report that
  includes a colour stability test.
origins: [Sri Lanka, Madagascar, Tanzania]
ethical_notes: >-
  Some of these gems come from Madagascar, whose sapphires the US Department of Labor lists as
  produced with child labour. That listing applies to the country's sapphires in general, not to any
  one colour or dealer.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: [Heated, Beryllium diffusion to add orange, "Irradiated, which fades"]
imitations: ["Synthetic sapphire, with curved growth lines"]
similar_crystals:
  - slug: pink-sapphire
    distinction: >-
      Pink sapphire shows no orange in daylight.
  - slug: morganite
    distinction: >-
      Morganite is paler, less brilliant and about a third lighter.
artwork:
  shape: point
  pattern: plain
  colours: ["#F78F7C", "#F9B387"]
