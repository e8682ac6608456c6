name: Ruby in fuchsite
aliases: [Ruby fuchsite]
summary: Ruby in green mica
description: >-
  Magenta spots of ruby sit in soft, shimmering chromium mica from southern India. Look for a thin
  blue halo of kyanite around the rubies, a good sign that you have this rock.
colours: [green, pink, red]
chakra_tags: [heart]
intention_tags: [love, change]
zodiac_signs: [aquarius, cancer]
hardness_min: 2
hardness_max: 9
composition: Corundum (Al₂O₃) in chromium-bearing muscovite
streak: white
lustres: [pearly, vitreous]
transparencies: [opaque]
specific_gravity_min: 2.8
specific_gravity_max: 3.4
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Pink and green are both colours of the heart chakra, so believers treat it as a stone for giving
  and accepting care.
care_tips: >-
  The mica wears away long before the rubies do. Skip scrubbing and soaking, which lift flakes from
  the green.
origins: [India]
ethical_notes: ""
ethical_sources: []
treatments: [Stabilised with resin for carving]
imitations: []
similar_crystals:
  - slug: ruby-in-zoisite
    distinction: >-
      Zoisite is a brighter, grainy green flecked with black, and a copper coin cannot mark it.
  - slug: unakite
    distinction: Unakite is olive and salmon, and its pink does not glow under ultraviolet light.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#7DBFA0", "#B02A5E"]
