name: Euclase
aliases: []
summary: Beryllium aluminium silicate
description: >-
  Its flattened, glassy crystals often carry a single stripe of blue down the middle, and Zimbabwe's
  are inky throughout. The name means easily broken, as many a gem cutter has learned.
colours: [colourless, blue, green, yellow]
chakra_tags: [throat, third_eye]
intention_tags: [clarity, joy]
zodiac_signs: [virgo, sagittarius]
hardness_min: 7.5
hardness_max: 7.5
composition: BeAlSiO₄(OH)
streak: white
lustres: [vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.99
specific_gravity_max: 3.1
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  A few modern writers call it a stone of happiness and credit it with well-timed coincidences.
care_tips: >-
  One fall can part it neatly in two. Handle it over a padded tray and keep it out of ultrasonic
  cleaners.
origins: [Brazil, Zimbabwe, Colombia, Russia]
ethical_notes: ""
ethical_sources: []
treatments: [Occasionally irradiated]
imitations: []
similar_crystals:
  - slug: aquamarine
    distinction: Aquamarine forms evenly coloured six-sided columns with no mirror-flat cleavage.
artwork:
  shape: blade
  pattern: striped
  colours: ["#DDF0F7", "#2C6FC4"]
