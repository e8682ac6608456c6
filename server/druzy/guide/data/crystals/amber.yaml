name: Amber
aliases: [Baltic amber, Succinite, Burmite, Butterscotch amber, Cognac amber]
summary: Fossil tree resin
description: >-
  Resin that oozed from trees millions of years ago, now hardened, warm to the touch and light
  enough to float in strong brine. Rubbed, it attracts fluff: its Greek name, elektron, gave us the
  word electricity.
colours: [orange, yellow, brown, gold]
chakra_tags: [solar_plexus, sacral]
intention_tags: [protection, joy, energy]
zodiac_signs: [leo, aquarius]
hardness_min: 2
hardness_max: 2.5
composition: Fossil resin, roughly C₁₀H₁₆O
streak: white
lustres: [resinous]
transparencies: [transparent, translucent, opaque]
specific_gravity_min: 1.05
specific_gravity_max: 1.1
crystal_system: amorphous
magnetism: none
variety_of: ""
is_man_made: false
water_rating: caution
sunlight_rating: caution
toxicity_rating: safe
toxicity_note: ""
properties: >-
  Greek myth calls it the tears of the sun god's daughters, and around the Baltic it is
  traditionally worn for luck and protection.
care_tips: >-
  Put it on after perfume and hairspray, which cloud it for good. Never leave beads on a baby: they
  can choke or strangle.
origins: [Russia, Poland, Ukraine, Dominican Republic, Myanmar]
ethical_notes: >-
  The US Department of Labor's 2023 data lists amber from Ukraine as produced with child labour. In
  2017 the environmental group Arnika estimated that only 4 of about 150 tonnes dug there each year
  were legal, with armed gangs controlling access.
ethical_sources:
  - title: US Department of Labor list of goods made with child or forced labour (2023 data)
    url: https://github.com/USDepartmentofLabor/Child-Labor/blob/master/Child%20Labor/goods_2016.xml
  - title: Arnika on illegal amber mining in Ukraine
    url: http://english.arnika.org/ukraine/hot-spots/illegal-amber-mining
treatments:
  - Heated under pressure to clarify it or add spangles
  - Scraps pressed into blocks
  - Treated or backed to look green or cherry red
imitations:
  - Plastic, which usually sinks in strong salt water
  - Cast resin with a suspiciously perfect insect
  - Glass, which is cold and heavy
similar_crystals:
  - slug: copal
    distinction: A drop of acetone turns copal tacky within seconds and barely affects amber.
  - slug: carnelian
    distinction: Carnelian is cold and more than twice as heavy.
artwork:
  shape: tumbled
  pattern: cloudy
  colours: ["#F0A11E", "#A9520C"]
