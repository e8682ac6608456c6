name: Cat's eye
aliases: [Cymophane, Chrysoberyl cat's eye, Cat's eye chrysoberyl, Lehsunia]
summary: Chatoyant chrysoberyl
description: >-
  Thousands of parallel needles gather light into one bright slit that opens and closes as the stone
  turns. Many gems show the effect, but only chrysoberyl may be called cat's eye with no other name
  attached.
colours: [gold, yellow, green, brown]
chakra_tags: [solar_plexus]
intention_tags: [protection, abundance, intuition]
zodiac_signs: [leo, capricorn]
hardness_min: 8.5
hardness_max: 8.5
composition: BeAl₂O₄
streak: white
lustres: [vitreous, silky]
transparencies: [translucent]
specific_gravity_min: 3.7
specific_gravity_max: 3.78
crystal_system: orthorhombic
magnetism: none
variety_of: Chrysoberyl
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Vedic astrology gives it to the shadow planet Ketu, and it is worn to guard against sudden
  misfortune.
care_tips: >-
  Few gems are more durable, so just wash it in soapy water. A penlight shows the eye far better
  than a bright room.
origins: [Sri Lanka, Brazil, India, Madagascar]
ethical_notes: ""
ethical_sources: []
treatments: [Occasionally irradiated to a darker brown]
imitations:
  - Fibre-optic glass in bright colours, with a honeycomb pattern seen from the side
  - Cat's eye quartz, which is lighter and has a fuzzier band
similar_crystals:
  - slug: tigers-eye
    distinction: Tiger's eye is opaque and striped, with a broad sheen instead of one fine line.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#B89A35", "#F5EDC0"]
