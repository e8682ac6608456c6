name: Mangano calcite
aliases: [Manganoan calcite, Pink calcite, Pink mangano calcite]
summary: Pink manganese-bearing calcite
description: >-
  A little manganese turns calcite the pink of strawberry milk, often with soft white bands. Under
  an ultraviolet torch the same element makes it blaze hot pink or orange-red.
colours: [pink, white]
chakra_tags: [heart]
intention_tags: [love, calm, sleep]
zodiac_signs: [cancer, libra]
hardness_min: 3
hardness_max: 3
composition: (Ca,Mn)CO₃
streak: white
lustres: [vitreous, waxy, pearly]
transparencies: [opaque, translucent]
specific_gravity_min: 2.71
specific_gravity_max: 2.85
crystal_system: trigonal
magnetism: none
variety_of: Calcite
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Often given to someone who is grieving, it is associated with forgiveness and being gentle with
  yourself.
care_tips: >-
  Carry it in a pouch of its own, and wipe off fruit juice before it leaves matt spots.
origins: [Peru, Pakistan, Bulgaria, China]
ethical_notes: ""
ethical_sources: []
treatments: [Waxed to improve the shine]
imitations: []
similar_crystals:
  - slug: rose-quartz
    distinction: >-
      Rose quartz is more translucent, unbanded and cannot be scratched with steel.
  - slug: rhodochrosite
    distinction: >-
      Rhodochrosite is a deeper pink with frilly bands, and is clearly heavier.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#F6C6CF", "#FFF1F1"]
