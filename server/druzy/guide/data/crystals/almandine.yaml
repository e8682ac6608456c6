name: Almandine
aliases: [Almandine garnet, Almandite, Carbuncle]
summary: Iron aluminium garnet
description: >-
  The commonest garnet grows in mica schist as wine-dark balls with twelve or twenty-four faces, so
  regular that they look cut. Anglo-Saxon smiths sliced it thin and backed it with gold foil.
colours: [red, brown, purple, black]
chakra_tags: [root]
intention_tags: [grounding, energy, protection]
zodiac_signs: [capricorn, scorpio]
hardness_min: 7
hardness_max: 7.5
composition: Fe₃Al₂(SiO₄)₃
streak: white
lustres: [vitreous, resinous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 4.05
specific_gravity_max: 4.3
crystal_system: cubic
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Medieval writers believed that a carbuncle shone by its own light, and it has stood for constancy
  ever since.
care_tips: >-
  Loose crystals can be scrubbed, but those in schist pop out if the flaky matrix is soaked. Skip
  the steam cleaner.
origins: [India, Sri Lanka, United States, Austria, Brazil]
ethical_notes: ""
ethical_sources: []
treatments: [Rough crystals ground smooth or oiled]
imitations: ["Red glass, which ignores a strong magnet"]
similar_crystals:
  - slug: pyrope
    distinction: Pyrope is a purer blood red, lighter, and less drawn to a strong magnet.
  - slug: ruby
    distinction: >-
      Ruby forms six-sided barrels and usually glows red under ultraviolet; almandine stays dark.
artwork:
  shape: tumbled
  pattern: plain
  colours: ["#7D1A2B", "#35090F"]
