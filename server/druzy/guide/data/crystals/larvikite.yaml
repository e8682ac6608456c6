name: Larvikite
aliases: [Norwegian moonstone, Blue pearl granite, Black labradorite]
summary: Shimmering grey feldspar rock
description: >-
  Thumbnail-sized feldspar crystals wink silver-blue all through Norway's national rock. You have
  probably walked past it, since it faces banks and pubs the world over.
colours: [grey, black, blue, silver]
chakra_tags: [root, third_eye]
intention_tags: [grounding, protection]
zodiac_signs: [aquarius]
hardness_min: 6
hardness_max: 6.5
composition: Rock of feldspar with augite, biotite and magnetite
streak: white
lustres: [vitreous, pearly]
transparencies: [opaque]
specific_gravity_min: 2.7
specific_gravity_max: 2.8
crystal_system: mixed
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Modern practice treats it as a stone for patient study and for keeping your feet on the ground.
care_tips: >-
  It is tough enough for kitchen worktops, so soapy water is fine. Buff it dry to wake the shimmer.
origins: [Norway]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: labradorite
    distinction: >-
      Labradorite flashes in broad sheets of several colours, not in separate silvery patches.
  - slug: indigo-gabbro
    distinction: >-
      Indigo gabbro is mottled black and lilac-grey, with little or no flash.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#3E464F", "#A9C0D6"]
