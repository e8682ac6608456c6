name: Lapis lazuli
aliases: [Lapis, Denim lapis]
summary: Blue rock flecked with pyrite
description: >-
  The same Afghan valley has supplied this midnight-blue rock for more than 6,000 years. It outlines
  the eyes of Tutankhamun's mask, and painters ground it into ultramarine.
colours: [blue, gold, white]
chakra_tags: [third_eye, throat]
intention_tags: [communication, intuition, clarity]
zodiac_signs: [sagittarius, libra]
hardness_min: 5
hardness_max: 5.5
composition: Rock of lazurite with calcite and pyrite
streak: blue
lustres: [vitreous, waxy, dull]
transparencies: [opaque]
specific_gravity_min: 2.7
specific_gravity_max: 2.9
crystal_system: mixed
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Sumerian myth dressed the goddess Inanna in it, and it is still regarded as the stone of wisdom
  and honest speech.
care_tips: >-
  Wipe it with a barely damp cloth and keep perfume off it. Blue left on the cloth means that it has
  been dyed.
origins: [Afghanistan, Chile, Russia]
ethical_notes: >-
  In 2016 Global Witness found that the Taliban and other armed groups took up to US$20 million a
  year from the Afghan mines that are the world's main source of lapis.
ethical_sources:
  - title: Global Witness on Afghanistan's lapis mines
    url: https://www.globalwitness.org/en-gb/campaigns/afghanistan/
treatments: [Dyed to hide white calcite, Waxed or oiled]
imitations:
  - Dyed howlite or jasper, with no pyrite
  - Powdered stone in resin, with suspiciously even flecks
similar_crystals:
  - slug: sodalite
    distinction: >-
      Sodalite has no brassy flecks and leaves a white streak, where lapis leaves a blue one.
  - slug: azurite
    distinction: >-
      Azurite is softer, much heavier and usually comes with green malachite.
  - slug: dumortierite
    distinction: >-
      Dumortierite is a greyer denim blue, has no pyrite and scratches glass easily.
artwork:
  shape: tumbled
  pattern: speckled
  colours: ["#1F3FA3", "#E3C25B"]
