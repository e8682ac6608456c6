name: Carnelian
aliases: [Cornelian, Carnelian agate, Red chalcedony, Sard]
summary: Orange-red chalcedony
description: >-
  Iron oxide makes this chalcedony glow like an ember when light passes through. Bead makers of the
  Indus Valley were already baking it to deepen the red more than 4,000 years ago.
colours: [orange, red, brown]
chakra_tags: [sacral, root]
intention_tags: [confidence, creativity, energy]
zodiac_signs: [leo, virgo, aries]
hardness_min: 6.5
hardness_max: 7
composition: SiO₂
streak: white
lustres: [waxy, vitreous]
transparencies: [translucent]
specific_gravity_min: 2.58
specific_gravity_max: 2.64
crystal_system: trigonal
magnetism: none
variety_of: Quartz
is_man_made: false
water_rating: safe
sunlight_rating: safe
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Egyptians placed it with their dead for protection, and it is now the customary stone for boldness
  and creative drive.
care_tips: >-
  Natural and heated stones keep their colour through sun and soap alike. Only dyed ones need shade.
origins: [India, Brazil, Madagascar, Uruguay, Botswana]
ethical_notes: >-
  Carnelian is worked in Gujarat's agate trade, where a 2003 study reported that home workshops
  exposed 15,000 grinders and 60,000 other workers, relatives and neighbours to silica dust. The
  figures cover agate work as a whole.
ethical_sources:
  - title: Silica dust in Gujarat's agate workshops
    url: https://www.ncbi.nlm.nih.gov/books/NBK11750/box/A8996/?report=objectonly
treatments: [Usually heated to deepen the colour, Pale agate often dyed red]
imitations: ["Orange glass, with bubbles or swirls"]
similar_crystals:
  - slug: red-jasper
    distinction: Red jasper stays dark against a torch, while carnelian lights up.
  - slug: orange-calcite
    distinction: Orange calcite is paler, feels soapy and scratches with a pin.
  - slug: fire-opal
    distinction: Fire opal is clearer and distinctly lighter in the hand.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#E2622A", "#A32A14"]
