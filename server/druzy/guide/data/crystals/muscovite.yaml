name: Muscovite
aliases: [Mica, White mica, Star mica, Muscovy glass]
summary: Common silvery mica
description: >-
  It peels into clear, springy sheets that once glazed the windows of Muscovy and the doors of
  stoves. Ground fine, it is the shimmer in eyeshadow and car paint.
colours: [silver, colourless, brown, yellow]
chakra_tags: [third_eye, heart]
intention_tags: [clarity, intuition]
zodiac_signs: [aquarius]
hardness_min: 2
hardness_max: 2.5
composition: KAl₂(AlSi₃O₁₀)(OH)₂
streak: white
lustres: [pearly, vitreous]
transparencies: [transparent, translucent]
specific_gravity_min: 2.76
specific_gravity_max: 2.88
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Its mirror-like leaves have led people to use it as a prompt for honest self-reflection.
care_tips: >-
  A soaked book of mica swells and frays. Dust the flat faces and leave the edges alone.
origins: [Brazil, India, Pakistan, Madagascar, Russia]
ethical_notes: >-
  The US Department of Labor lists mica from India and Madagascar among goods that it has reason to
  believe are produced with child labour. The list names countries, not sellers, and does not single
  out specimens.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: []
imitations: []
similar_crystals:
  - slug: biotite
    distinction: >-
      Biotite peels in the same way but is black or very dark brown.
  - slug: selenite
    distinction: >-
      A sliver of selenite stays bent; a sheet of mica springs back.
artwork:
  shape: blade
  pattern: striped
  colours: ["#DAD5C6", "#A39A84"]
