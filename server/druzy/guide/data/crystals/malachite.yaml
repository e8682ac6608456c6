name: Malachite
aliases: [Velvet malachite, Fibrous malachite]
summary: Banded green copper carbonate
description: >-
  Its bands are the sliced-through layers of knobbly crusts that grow where copper ore weathers.
  Painters ground it for green pigment from ancient Egypt until about 1800.
colours: [green]
chakra_tags: [heart, solar_plexus]
intention_tags: [change, protection]
zodiac_signs: [scorpio, capricorn]
hardness_min: 3.5
hardness_max: 4
composition: Cu₂CO₃(OH)₂
streak: green
lustres: [silky, vitreous, dull]
transparencies: [opaque]
specific_gravity_min: 3.6
specific_gravity_max: 4.05
crystal_system: monoclinic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: safe
toxicity_rating: caution
toxicity_note: >-
  Its dust contains copper. Never grind it dry or put it in your mouth, and wash your hands after
  handling rough pieces.
properties: >-
  Italian folk custom set its eye-shaped rings against the evil eye; today it is kept for times of
  upheaval.
care_tips: >-
  Dust it with a dry cloth. Even vinegar or sweat will eat into the polish.
origins: [DR Congo, Zambia, Namibia, Russia, China]
ethical_notes: >-
  A study in Katanga, where much malachite is dug, found wheezing five times as common among
  artisanal ore miners as in a control group. The US Department of Labor also lists copper from DR
  Congo as produced with child labour. Neither source is about malachite itself.
ethical_sources:
  - title: Respiratory health of artisanal miners in Katanga
    url: http://scirp.org/journal/paperinformation.aspx?paperid=72691
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: [Waxed or resin-filled to take a polish]
imitations: ["Polymer clay or plastic, which feels much lighter and has stark black stripes"]
similar_crystals:
  - slug: chrysocolla
    distinction: >-
      Chrysocolla is bluer, lacks regular bands and feels lighter.
  - slug: kambaba-jasper
    distinction: >-
      Kambaba is a greyer green with black blots, and steel will not scratch it.
  - slug: brochantite
    distinction: >-
      Brochantite forms glassy needles and does not fizz in dilute acid.
artwork:
  shape: botryoidal
  pattern: striped
  colours: ["#1F8A5B", "#0B3D2A"]
