name: Lodestone
aliases: [Loadstone, Natural magnet]
summary: Naturally magnetised magnetite
description: >-
  This rough black lump picks up pins by itself, probably because lightning once struck near it. The
  first compasses were made from it, and its name means the stone that leads.
colours: [black, grey, brown]
chakra_tags: [root]
intention_tags: [abundance, love, grounding]
zodiac_signs: [gemini, virgo]
hardness_min: 5.5
hardness_max: 6.5
composition: Fe₃O₄
streak: black
lustres: [dull, metallic]
transparencies: [opaque]
specific_gravity_min: 4.9
specific_gravity_max: 5.18
crystal_system: cubic
magnetism: strong
variety_of: Magnetite
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  In hoodoo it is named, fed with iron filings and asked to draw money or a lover closer.
care_tips: >-
  Heat, hard knocks and strong modern magnets can weaken its pull. Dry it at once if it gets wet, or
  its beard of filings will rust.
origins: [United States, Mexico, Russia, Sweden]
ethical_notes: ""
ethical_sources: []
treatments: [Ordinary magnetite magnetised by machine, "Painted gold, green or red for charms"]
imitations: ["Broken ferrite magnets, with flat moulded sides"]
similar_crystals:
  - slug: magnetite
    distinction: >-
      Plain magnetite sticks to a magnet but cannot lift a paper clip by itself.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#2E2C2C", "#7A6A5E"]
