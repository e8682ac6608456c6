name: Chrysocolla
aliases: [Chrysocolla malachite]
summary: Hydrated copper silicate
description: >-
  It sets like a blue-green gel in the cracks of copper deposits, crumbly when pure and hard where
  silica has soaked in. The name means gold glue, from a material that Greek goldsmiths used for
  soldering.
colours: [blue, green, brown]
chakra_tags: [throat, heart]
intention_tags: [communication, calm, love]
zodiac_signs: [taurus, gemini, virgo]
hardness_min: 2.5
hardness_max: 3.5
composition: (Cu,Al)₂H₂Si₂O₅(OH)₄·nH₂O
streak: white
lustres: [waxy, vitreous, dull]
transparencies: [translucent, opaque]
specific_gravity_min: 1.9
specific_gravity_max: 2.4
crystal_system: orthorhombic
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: caution
toxicity_note: >-
  Soft pieces powder easily and the powder contains copper. Wash your hands, and never test one with
  your tongue.
properties: >-
  Teachers are its customary owners, in the belief that it helps with knowing when to speak and when
  to listen.
care_tips: >-
  Porous pieces drink up water and skin oil, then crack as they dry. Keep it somewhere cool and wipe
  it with a dry cloth.
origins: [Peru, United States, DR Congo, Chile, Mexico]
ethical_notes: >-
  Chrysocolla is a copper ore, and copper from DR Congo is on the US Department of Labor's child
  labour list (2023 data). The list does not mention chrysocolla itself or name any seller.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments: [Commonly stabilised with resin]
imitations: [Dyed jasper or magnesite, Reconstituted blocks bound with plastic]
similar_crystals:
  - slug: turquoise
    distinction: Turquoise is harder than pure chrysocolla and more even, without dark green swirls.
  - slug: shattuckite
    distinction: Shattuckite is a deeper, inkier blue and nearly twice as heavy.
  - slug: malachite
    distinction: Malachite is pure green, banded and much heavier.
artwork:
  shape: botryoidal
  pattern: cloudy
  colours: ["#1FAFC0", "#1F8560"]
