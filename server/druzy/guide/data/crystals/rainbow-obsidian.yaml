name: Rainbow obsidian
aliases: [Heaven's eye obsidian, Iris obsidian]
summary: Iridescent volcanic glass
description: >-
  Plain black indoors, it shows rings of green, violet and gold in the sun. Layers of minute
  crystals make the colours, and carvers cut across them to draw hearts and bullseyes.
colours: [black, multicolour, green, purple]
chakra_tags: [root, heart]
intention_tags: [protection, joy]
zodiac_signs: [libra, scorpio]
hardness_min: 5
hardness_max: 5.5
composition: Silica-rich volcanic glass with layers of minute crystals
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
  Because its colours hide in the dark, modern lore makes it a token of hope after a loss.
care_tips: >-
  Give it a spotlight or a sunny shelf to bring out the bands. If it is dropped, mind the chips,
  which are razor sharp.
origins: [Mexico, United States]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Coated black glass, whose colour sits only on the surface"]
similar_crystals:
  - slug: sheen-obsidian
    distinction: Sheen obsidian gleams in a single gold or silver tone, without coloured rings.
  - slug: labradorite
    distinction: Labradorite flashes in flat patches crossed by straight lines, not in curved bands.
artwork:
  shape: tumbled
  pattern: striped
  colours: ["#17151F", "#6F5BB5"]
