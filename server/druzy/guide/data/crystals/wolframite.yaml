name: Wolframite
aliases: [Ferberite, Wolfram]
summary: Iron manganese tungstate
description: >-
  Black, grooved blades in white quartz veins, nearly as dense as iron. It is a chief ore of
  tungsten, so vital for armaments that both sides bid for Portugal's output in the Second World
  War.
colours: [black, brown, grey]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 4
hardness_max: 4.5
composition: (Fe,Mn)WO₄
streak: brown
lustres: [metallic, resinous]
transparencies: [opaque]
specific_gravity_min: 7
specific_gravity_max: 7.5
crystal_system: monoclinic
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Its dust is harmful to breathe, and specimens often carry arsenopyrite. Clean your hands after
  handling it.
properties: >-
  Old tin smelters said that it devoured their metal like a wolf, which is as near to a legend as it
  comes.
care_tips: >-
  Its own weight can cleave it in a short drop, so carry it in both hands and display it low down.
origins: [China, Portugal, Bolivia, Rwanda, DR Congo]
ethical_notes: >-
  Wolframite from DR Congo is listed by the US Department of Labor for both child and forced labour
  (2023 data). The listing concerns the ore and does not single out collectors' specimens.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: []
imitations: []
similar_crystals:
  - slug: hubnerite
    distinction: Hübnerite, the manganese-rich end of the series, glows deep red when backlit.
  - slug: cassiterite
    distinction: Cassiterite is harder, has a pale streak and lacks the single perfect cleavage.
artwork:
  shape: blade
  pattern: striped
  colours: ["#2A2828", "#5E5650"]
