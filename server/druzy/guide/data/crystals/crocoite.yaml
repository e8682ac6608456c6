name: Crocoite
aliases: [Red lead ore, Siberian red lead]
summary: Lead chromate
description: >-
  Its long, often hollow prisms lie tangled like spilt saffron, and the finest come from western
  Tasmania. The element chromium was discovered in this mineral in 1797.
colours: [orange, red]
chakra_tags: []
intention_tags: []
zodiac_signs: []
hardness_min: 2.5
hardness_max: 3
composition: PbCrO₄
streak: orange
lustres: [adamantine, vitreous]
transparencies: [translucent]
specific_gravity_min: 5.9
specific_gravity_max: 6.1
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: toxic
toxicity_note: >-
  It contains lead and cancer-causing hexavalent chromium. Wear gloves, make no dust and keep it
  shut away from children.
properties: >-
  Tasmania chose it as the state mineral, and collectors judge a piece by how many needles still
  have their tips.
care_tips: >-
  Even a jolt can snap the needles. Fix it in a closed case, away from bright light that slowly
  dulls the colour.
origins: [Australia, Russia, Germany, Brazil]
ethical_notes: ""
ethical_sources: []
treatments: [Crumbly base steadied with glue]
imitations: []
similar_crystals:
  - slug: vanadinite
    distinction: Vanadinite makes short six-sided barrels instead of long, grooved needles.
  - slug: realgar
    distinction: Realgar is a deeper red, stubbier and little more than half the weight.
artwork:
  shape: blade
  pattern: plain
  colours: ["#F04A16", "#FF9440"]
