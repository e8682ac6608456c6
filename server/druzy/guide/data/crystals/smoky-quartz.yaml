name: Smoky quartz
aliases: [Smokey quartz, Cairngorm, Smoky topaz, Brown quartz]
summary: Brown to grey quartz
description: >-
  Natural radiation from the surrounding granite, acting on traces of aluminium, slowly turns clear
  quartz the colour of tea or woodsmoke. The process leaves no radioactivity in the stone.
colours: [brown, grey, black]
chakra_tags: [root]
intention_tags: [grounding, protection, calm]
zodiac_signs: [capricorn, scorpio, sagittarius]
hardness_min: 7
hardness_max: 7
composition: SiO₂
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.65
specific_gravity_max: 2.65
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Highlanders set it in plaid brooches and dirks, and it is now the classic choice for those who
  wish to feel grounded.
care_tips: >-
  Months of strong sun can thin the brown, and high heat removes it altogether, so display it back
  from the window.
origins: [Brazil, Switzerland, Madagascar, United States, Malawi]
ethical_notes: ""
ethical_sources: []
treatments: ["Clear quartz irradiated, often to near black with a white base"]
imitations: ["Brown glass, with bubbles and no natural veils"]
similar_crystals:
  - slug: morion
    distinction: Morion is so dark that a torch barely shows through.
  - slug: citrine
    distinction: Natural citrine is yellow first, with at most a hint of smoke.
  - slug: apache-tear
    distinction: Apache tears are rounded lumps of glass with no crystal faces.
artwork:
  shape: point
  pattern: cloudy
  colours: ["#7A5F4B", "#3E2F27"]
