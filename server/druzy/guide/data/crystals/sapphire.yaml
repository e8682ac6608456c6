name: Sapphire
aliases: [Blue sapphire, Neelam, Yellow sapphire, Fancy sapphire, White sapphire, Pukhraj]
summary: Gem corundum, classically blue
description: >-
  Iron and titanium together give the famous blue, but gem corundum of any colour except red takes
  this name. It outlasts its parent rock and is mostly washed from river gravel.
colours: [blue, yellow, green, colourless]
chakra_tags: [third_eye, throat]
intention_tags: [clarity, intuition, protection]
zodiac_signs: [virgo, libra, sagittarius]
hardness_min: 9
hardness_max: 9
composition: Al₂O₃
streak: white
lustres: [vitreous, adamantine]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 3.95
specific_gravity_max: 4.03
crystal_system: trigonal
magnetism: none
variety_of: Corundum
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Medieval bishops wore it as an emblem of heaven, and it has long been a traditional pledge of
  faithfulness.
care_tips: >-
  It shrugs off daily wear but scratches nearly everything else in the jewellery box, so give it its
  own slot.
origins: [Sri Lanka, Madagascar, Australia, Myanmar, United States]
ethical_notes: >-
  Sapphires from Madagascar are on the US Department of Labor's list of goods produced with child
  labour (2023 data). The list names countries, not individual mines or sellers.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
treatments:
  - Usually heated
  - Colour diffused in with titanium or beryllium
  - Cracks filled with cobalt glass
imitations:
  - Synthetic sapphire, with curved instead of angular colour bands
  - Blue glass, which scratches easily
similar_crystals:
  - slug: tanzanite
    distinction: Tanzanite shifts to violet as it turns and is far softer.
  - slug: kyanite
    distinction: Kyanite is streaky and forms flat blades that a knife scratches lengthways.
  - slug: iolite
    distinction: Iolite fades to grey-yellow from one direction and is much lighter.
artwork:
  shape: column
  pattern: plain
  colours: ["#1F4FBF", "#12286E"]
