name: Sheen obsidian
aliases: [Gold sheen obsidian, Silver sheen obsidian, Golden obsidian, Silver obsidian]
summary: Volcanic glass with a metallic glow
description: >-
  Countless gas bubbles, drawn flat as the lava crept along, reflect a gold or silver glow from
  inside black glass. A cutter has to find their plane or the stone stays dark.
colours: [black, gold, silver]
chakra_tags: [root, solar_plexus]
intention_tags: [protection, intuition, confidence]
zodiac_signs: [sagittarius]
hardness_min: 5
hardness_max: 5.5
composition: Silica-rich volcanic glass with aligned gas bubbles
streak: white
lustres: [vitreous]
transparencies: [opaque, translucent]
specific_gravity_min: 2.33
specific_gravity_max: 2.5
crystal_system: amorphous
magnetism: none
variety_of: Obsidian
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Scryers gaze into its glow, and the golden kind is said to reveal talents that their owner has
  overlooked.
care_tips: >-
  Fine scratches fog the effect, so polish it with a spectacle cloth and bag it apart from quartz.
origins: [Mexico, United States, Armenia]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: rainbow-obsidian
    distinction: Rainbow obsidian shows bands of green and violet under a strong light.
  - slug: hypersthene
    distinction: Hypersthene is much heavier, and its shimmer breaks into straight streaks.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#1A1816", "#B8964A"]
