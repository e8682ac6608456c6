name: Jade
aliases: [Yu, Green jade]
summary: Nephrite or jadeite
description: >-
  One name covers two different stones, nephrite and jadeite, which science did not tell apart until
  1863. Both are so tightly interlocked that they must be ground into shape rather than chipped.
colours: [green, white, purple, black]
chakra_tags: [heart]
intention_tags: [abundance, protection, calm, love]
zodiac_signs: [taurus, libra, virgo]
hardness_min: 6
hardness_max: 7
composition: Ca₂(Mg,Fe)₅Si₈O₂₂(OH)₂ (nephrite) or NaAlSi₂O₆ (jadeite)
streak: white
lustres: [waxy, greasy, vitreous]
transparencies: [translucent, opaque]
specific_gravity_min: 2.9
specific_gravity_max: 3.43
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Confucius likened it to virtue, and Chinese custom says that a bangle which breaks has taken a
  blow meant for you.
care_tips: >-
  Use mild, lukewarm suds, as heat and solvents spoil treated pieces. Never sand it dry: rough
  nephrite can carry asbestos-like fibres.
origins: [China, Myanmar, Canada, Guatemala, New Zealand]
ethical_notes: >-
  Jade from Myanmar is listed by the US Department of Labor for both child and forced labour. In
  2015 Global Witness tied the mining firms of Hpakant to generals, army companies and drug lords.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
  - title: Global Witness, Lords of Jade (2015)
    url: https://doczz.net/doc/3212584/lords-of-jade---global-witness
treatments: [Waxed (type A), Bleached and filled with resin (type B), Dyed (type C)]
imitations:
  - Serpentine sold as new jade
  - Dyed quartzite sold as Malaysian jade
  - Glass, with bubbles
similar_crystals:
  - slug: serpentine
    distinction: Most serpentine can be scratched with a knife and feels lighter.
  - slug: green-aventurine
    distinction: Aventurine twinkles with mica flakes, which jade never has.
  - slug: chrysoprase
    distinction: >-
      Chrysoprase weighs less and shows no fibres or grains when backlit.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#3C9461", "#A9D9B1"]
