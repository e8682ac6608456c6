name: Tanzanite
aliases: [Blue zoisite]
summary: Violet-blue zoisite
description: >-
  Mined only in a few square kilometres of the Merelani Hills near Kilimanjaro, where it came to
  light in 1967. An unheated crystal can look blue, violet or reddish brown from three directions.
colours: [blue, purple]
chakra_tags: [third_eye, crown, throat]
intention_tags: [intuition, change, communication]
zodiac_signs: [sagittarius, gemini, libra]
hardness_min: 6
hardness_max: 7
composition: Ca₂Al₃(SiO₄)(Si₂O₇)O(OH)
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 3.3
specific_gravity_max: 3.38
crystal_system: orthorhombic
magnetism: none
variety_of: Zoisite
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Jewellers promote it as a gift to mark a birth, and it joined December's birthstones in 2002.
care_tips: >-
  Ultrasonic cleaners, steam and hard knocks can all cleave it. Use lukewarm suds, and save rings
  for evenings out.
origins: [Tanzania]
ethical_notes: >-
  The US Department of Labor has reason to believe that child labour is used to produce tanzanite in
  Tanzania, its only source (2023 data). The listing does not identify mines or dealers.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: [Nearly always heated to remove brown, Pale stones occasionally coated]
imitations:
  - Synthetic forsterite, with strongly doubled facet edges
  - Violet glass or cubic zirconia, the same colour from all sides
similar_crystals:
  - slug: iolite
    distinction: >-
      Iolite is greyer, weighs less and goes almost colourless from one side.
  - slug: sapphire
    distinction: Sapphire is denser, keeps crisp facet edges and shows less violet.
  - slug: amethyst
    distinction: Amethyst stays purple from every angle, never true blue.
artwork:
  shape: column
  pattern: plain
  colours: ["#4A48C4", "#8E62D6"]
