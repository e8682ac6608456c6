name: Apatite
aliases: [Blue apatite, Fluorapatite, Green apatite, Golden apatite, Asparagus stone]
summary: Calcium phosphate
description: >-
  Your teeth and bones are built from a form of this mineral. It comes in so many colours, from
  ocean teal to lemon, and passes for so many other gems that it was named from the Greek for
  deceive.
colours: [blue, green, yellow, purple]
chakra_tags: [throat, third_eye]
intention_tags: [clarity, communication, energy]
zodiac_signs: [gemini, libra]
hardness_min: 5
hardness_max: 5
composition: Ca₅(PO₄)₃(F,Cl,OH)
streak: white
lustres: [vitreous, resinous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 3.16
specific_gravity_max: 3.22
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Blue pieces are favoured in modern lore as desk stones, said to feed curiosity and ambition.
care_tips: >-
  Household grit scratches it, so rinse briefly before wiping. It suits earrings better than rings
  and dislikes heat and acids.
origins: [Madagascar, Brazil, Mexico, Canada, Morocco]
ethical_notes: ""
ethical_sources: []
treatments: [Green stones heated to neon blue, Beads impregnated with resin]
imitations: ["Dyed quartzite, which steel will not scratch"]
similar_crystals:
  - slug: aquamarine
    distinction: Aquamarine is paler and far harder; a steel blade will just scratch apatite.
  - slug: kyanite
    distinction: Kyanite forms flat, splintery blades with a pearly streakiness.
  - slug: paraiba-tourmaline
    distinction: Paraíba tourmaline keeps crisp facet edges, while apatite's soon look worn.
artwork:
  shape: column
  pattern: cloudy
  colours: ["#1694B5", "#0B5673"]
