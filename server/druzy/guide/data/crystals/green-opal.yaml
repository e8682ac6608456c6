name: Green opal
aliases: [Prase opal, Kiwi opal, Pistachio opal, Chrysopal]
summary: Green common opal
description: >-
  This opal trades flashes for a soft, solid colour. Madagascar's is pistachio and opaque with
  iron-rich clay, while Tanzania's owes its translucent apple green to nickel.
colours: [green, yellow, brown]
chakra_tags: [heart]
intention_tags: [calm, joy]
zodiac_signs: [aries, cancer]
hardness_min: 5.5
hardness_max: 6.5
composition: SiO₂·nH₂O
streak: white
lustres: [waxy, resinous, vitreous]
transparencies: [opaque, translucent]
specific_gravity_min: 1.98
specific_gravity_max: 2.25
crystal_system: amorphous
magnetism: none
variety_of: Opal
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Shop lore treats it as a weekend sort of stone, for unwinding and returning to things refreshed.
care_tips: >-
  Being slightly porous, it darkens where hand cream or oil gets in. It also chips more easily than
  jasper.
origins: [Madagascar, Tanzania, Brazil, Serbia]
ethical_notes: ""
ethical_sources: []
treatments: [Sometimes waxed or sealed with resin]
imitations: []
similar_crystals:
  - slug: chrysoprase
    distinction: Chrysoprase is tougher and clearly heavier for its size.
  - slug: serpentine
    distinction: Serpentine feels soapy and gives way to a knife point.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#A3C262", "#DDE8A9"]
