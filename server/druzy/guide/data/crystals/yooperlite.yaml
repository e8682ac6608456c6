name: Yooperlite
aliases: [Yooperlite stone, Emberlite, Glowdalite, Fluorescent sodalite syenite]
summary: Syenite with fluorescent sodalite
description: >-
  An ordinary grey pebble until an ultraviolet torch makes its sodalite burn like orange embers.
  Erik Rintamaki found and named it in 2017 on Lake Superior, in Michigan's Upper Peninsula.
colours: [grey, white, black, orange]
chakra_tags: [throat, third_eye]
intention_tags: [clarity, confidence]
zodiac_signs: [sagittarius]
hardness_min: 5.5
hardness_max: 6
composition: Syenite of feldspar and fluorescent sodalite
streak: white
lustres: [dull, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.5
specific_gravity_max: 2.8
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its hidden fire has quickly made it a symbol of the qualities in people that go unseen.
care_tips: >-
  A filtered 365 nm torch shows it best; never aim one at eyes. Skip varnish, which can block the
  glow.
origins: [United States, Canada, China]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: ["Pebbles dabbed with fluorescent paint, which sits on the surface"]
similar_crystals:
  - slug: larvikite
    distinction: Larvikite flashes silver-blue in daylight and has no fiery orange fluorescence.
  - slug: hackmanite
    distinction: Hackmanite stays violet for a while after the ultraviolet torch is switched off.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#63646C", "#FF8A1E"]
