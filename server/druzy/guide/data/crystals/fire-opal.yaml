name: Fire opal
aliases: [Mexican fire opal, Cherry opal, Mexican opal, Cantera opal]
summary: Orange to red opal
description: >-
  The name refers to its body colour, a glowing orange that comes from iron, and it need not flash
  at all. It fills gas holes in Mexican rhyolite and is one of the few opals clear enough to facet.
colours: [orange, red, yellow]
chakra_tags: [sacral]
intention_tags: [creativity, energy, confidence]
zodiac_signs: [aries, leo, libra]
hardness_min: 5.5
hardness_max: 6.5
composition: SiO₂·nH₂O
streak: white
lustres: [vitreous, resinous]
transparencies: [transparent, translucent]
specific_gravity_min: 1.98
specific_gravity_max: 2.2
crystal_system: amorphous
magnetism: none
variety_of: Opal
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  The Aztecs are said to have named opal after the hummingbird; this kind now stands for passion and
  daring.
care_tips: >-
  Sudden changes of temperature can craze it. Take it off before cooking or washing up, and never
  leave it in a hot car.
origins: [Mexico, Ethiopia, Brazil, United States]
ethical_notes: ""
ethical_sources: []
treatments: [Pale Ethiopian opal is sometimes dyed orange]
imitations: ["Orange glass, which is heavier", Synthetic opal]
similar_crystals:
  - slug: carnelian
    distinction: Carnelian is waxier, cloudier and about a quarter heavier.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#F4611A", "#FFB63D"]
