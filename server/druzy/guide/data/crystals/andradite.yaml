name: Andradite
aliases: [Andradite garnet, Topazolite, Rainbow garnet]
summary: Calcium iron garnet
description: >-
  The most brilliant of the garnets forms where magma has cooked limestone, usually as glittering
  brown or olive crusts. Clear crystals split light into colours more strongly than diamond does.
colours: [brown, green, yellow, black]
chakra_tags: [root, solar_plexus]
intention_tags: [confidence, grounding]
zodiac_signs: [capricorn, aquarius]
hardness_min: 6.5
hardness_max: 7
composition: Ca₃Fe₂(SiO₄)₃
streak: white
lustres: [adamantine, resinous, vitreous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 3.8
specific_gravity_max: 3.9
crystal_system: cubic
magnetism: weak
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Present-day lore links it with self-reliance and with finding like-minded company.
care_tips: >-
  Crystals scuff if stored against quartz. Avoid acids, which loosen them from a calcite matrix, and
  leave any fibrous matrix unbrushed.
origins: [Mali, Russia, Italy, Mexico, Japan]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: grossular
    distinction: Grossular is usually paler, less brilliant and barely responds to a strong magnet.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#7A5A22", "#4B5A1E"]
