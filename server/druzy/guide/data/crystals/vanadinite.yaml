name: Vanadinite
aliases: []
summary: Red lead vanadate
description: >-
  Glossy, six-sided tablets in pillar-box red, formed where lead ore weathers in a desert climate.
  Nearly all on sale come from Mibladen in Morocco, often perched on white barite.
colours: [red, orange, brown]
chakra_tags: [sacral, root]
intention_tags: [energy, creativity]
zodiac_signs: [virgo]
hardness_min: 2.5
hardness_max: 3
composition: Pb₅(VO₄)₃Cl
streak: yellow
lustres: [resinous, adamantine]
transparencies: [translucent, opaque, transparent]
specific_gravity_min: 6.8
specific_gravity_max: 7.1
crystal_system: hexagonal
magnetism: none
variety_of: ""
is_man_made: false
water_rating: avoid
sunlight_rating: caution
toxicity_rating: toxic
toxicity_note: >-
  Both its lead and its vanadium are poisonous. Touch it as little as possible, wash your hands, and
  keep it from pets and from children, who may take the crystals for sweets.
properties: >-
  Crystal lore calls it a stone for finishing work, best admired from behind glass while you get on
  with yours.
care_tips: >-
  Crystals drop off at a nudge and may darken in strong light, so a covered case on a shaded shelf
  suits it.
origins: [Morocco, United States, Mexico]
ethical_notes: ""
ethical_sources: []
treatments: []
imitations: []
similar_crystals:
  - slug: wulfenite
    distinction: Wulfenite plates are square, while vanadinite is hexagonal.
  - slug: aragonite
    distinction: Red-brown aragonite clusters are far lighter and radiate like a star.
  - slug: mimetite
    distinction: Mimetite is usually yellow or orange, in rounded barrels or cauliflower crusts.
artwork:
  shape: cluster
  pattern: plain
  colours: ["#D12E16", "#F0702A"]
