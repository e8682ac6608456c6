- slug: anza-gems
  name: ANZA Gems
  kind: shop
  summary: Gems bought in Tanzania and Kenya
  description: >-
    A Seattle gem dealer that buys rough stones in Tanzania and Kenya and has them cut for the
    jewellery trade. It is a founding partner of Moyo Gems, a programme for women miners. The
    website link opens a partner's page about that programme.
  website_url: https://www.nineteen48.com/nineteen48-moyo-gems-material
  crystals: []
  claims:
    - practice: ethical_sourcing
      statement: >-
        According to an interview with its founder, it buys directly in East Africa, pays miners
        and dealers fair prices, and gives a share of sales to local education and enterprise.
      source_url: https://joyjoya.com/interview-monica-stephenson
      verification: self_declared
      reviewed_on: 2027-01-09
    - practice: transparency
      statement: >-
        Its partner Nineteen48 says that stones bought through Moyo Gems are tracked from the
        miner to the market. This covers Moyo stones only.
      source_url: https://www.nineteen48.com/nineteen48-moyo-gems-material
      verification: self_declared
      reviewed_on: 2027-01-09

- slug: avant-mining
  name: Avant Mining
  kind: mine
  summary: Dig your own Arkansas quartz
  description: >-
    An Arkansas quartz miner. Its Fisher Mountain site near Mount Ida is open to the public for
    a fee, so you can see the ground a crystal comes from and dig one yourself. We have no
    sourcing statement from it on record.
  website_url: https://avantminingmtn.com
  crystals: [clear-quartz]
  claims: []

- slug: beyond-bohemian
  name: Beyond Bohemian
  kind: shop
  summary: Publishes its supplier criteria
  description: >-
    An online crystal shop that points out that nobody regulates the phrase "ethically sourced",
    and publishes its own definition and supplier criteria.
  website_url: https://beyondbohemian.com
  crystals: []
  claims:
    - practice: ethical_sourcing
      statement: >-
        Says its suppliers must pay a living wage, keep work safe and use no child or forced
        labour. It refuses lapis lazuli from Afghanistan and jade from Myanmar.
      source_url: https://beyondbohemian.com/ethical-sourcing-criteria
      verification: self_declared
      reviewed_on: 2027-01-09
    - practice: sustainability
      statement: >-
        Says every supplier must comply with environmental licences and hold a legal permit to
        dig.
      source_url: https://beyondbohemian.com/ethical-sourcing-criteria
      verification: self_declared
      reviewed_on: 2027-01-09
    - practice: transparency
      statement: >-
        Publishes what it means by ethical sourcing: knowing exactly where a stone comes from
        and being in direct contact with the source.
      source_url: http://beyondbohemian.com/ethical-sourcing-definition
      verification: self_declared
      reviewed_on: 2027-01-09

- slug: columbia-gem-house
  name: Columbia Gem House
  kind: shop
  summary: Cuts and supplies coloured gems
  description: >-
    A supplier and cutter of coloured gems, including garnets gathered by hand from anthills on
    Navajo land. Its Fair Trade Gems label is the company's own graded programme, not an outside
    certification.
  website_url: https://columbiagemhouse.com
  crystals: [garnet]
  claims:
    - practice: ethical_sourcing
      statement: >-
        Says gems in its programme are produced legally, fund no civil war, and are followed
        through cutting to protect workers from exploitation and silica dust.
      source_url: https://columbiagemhouse.com/fair-trade-protocols/
      verification: self_declared
      reviewed_on: 2027-01-09
    - practice: sustainability
      statement: >-
        Says it checks the environmental practices of possible partners and does not invest in
        mining in protected or sensitive areas.
      source_url: http://www.columbiagemhouse.com/pages/fair-trade-gems-principles-protocols
      verification: self_declared
      reviewed_on: 2027-01-09
    - practice: transparency
      statement: >-
        Says it tracks each parcel's origin and cutting history and grades how far back it can
        see. It acknowledges that not every gem traces to a mine that meets all its standards.
      source_url: https://columbiagemhouse.com/fair-trade-protocols/
      verification: self_declared
      reviewed_on: 2027-01-09

- slug: conscious-creations
  name: Conscious Creations
  kind: shop
  summary: Labels what meets its standard
  description: >-
    A crystal shop that says plainly that only part of its stock meets its sourcing standard.
    Check the title of each listing to see whether a piece is included.
  website_url: https://consciouscreations111.com
  crystals: []
  claims:
    - practice: ethical_sourcing
      statement: >-
        Says its labelled pieces involve no child labour, and that the people who mine and
        process them have fair wages, protective equipment and safe conditions.
      source_url: https://consciouscreations111.com/pages/ethical-sourcing
      verification: self_declared
      reviewed_on: 2027-01-09
    - practice: sustainability
      statement: >-
        Says its labelled pieces are mined with as little disturbance as possible and without
        harmful chemicals.
      source_url: https://consciouscreations111.com/pages/ethical-sourcing
      verification: self_declared
      reviewed_on: 2027-01-09
    - practice: transparency
      statement: >-
        Publishes its standard and marks the items that meet it. The word "verified" in those
        titles is the shop's own label.
      source_url: https://consciouscreations111.com/pages/ethical-sourcing
      verification: self_declared
      reviewed_on: 2027-01-09

- slug: crystal-voyager
  name: Crystal Voyager
  kind: shop
  summary: Sets out how it buys
  description: >-
    An online shop for crystals and home pieces. Its owner describes three ways of buying: from
    family mines, from wholesalers who know the mines, and from people who collect by hand.
  website_url: https://crystal-voyager.com
  crystals: []
  claims:
    - practice: ethical_sourcing
      statement: >-
        Says it goes to small family mines first, and otherwise uses only wholesalers committed
        to mines that follow labour and environmental rules.
      source_url: https://crystal-voyager.com/ethically-sourced-crystals
      verification: self_declared
      reviewed_on: 2027-01-09
    - practice: transparency
      statement: >-
        Sets out its buying routes, and says it buys no stone without knowing where it came from
        and how it was obtained.
      source_url: https://crystal-voyager.com/ethically-sourced-crystals
      verification: self_declared
      reviewed_on: 2027-01-09

- slug: faded-wildflowers
  name: Faded Wildflowers
  kind: shop
  summary: Writes about its family suppliers
  description: >-
    A crystal seller that publishes a page about its sourcing, which centres on small,
    family-run suppliers.
  website_url: https://www.fadedwildflowers.com
  crystals: []
  claims:
    - practice: ethical_sourcing
      statement: >-
        Says it buys from small family businesses that part-own the mines their stones come
        from.
      source_url: https://www.fadedwildflowers.com/ethical-sourcing
      verification: self_declared
      reviewed_on: 2027-01-09

- slug: moonrise-crystals
  name: Moonrise Crystals
  kind: shop
  summary: Writes about questioning suppliers
  description: >-
    An online crystal shop, opened in 2013 and based in Hawaii. Its owner writes at length about
    questioning suppliers at gem shows, including the times when no good answer came.
  website_url: https://moonrisecrystals.com
  crystals: []
  claims:
    - practice: ethical_sourcing
      statement: >-
        Says ethical sourcing has been a core value since it opened, and that it questions
        suppliers about their supply chains.
      source_url: https://moonrisecrystals.com/about/
      verification: self_declared
      reviewed_on: 2027-01-09
    - practice: sustainability
      statement: >-
        Acknowledges that its stones and nearly all its orders travel by air, and says it pays
        to offset those emissions.
      source_url: https://moonrisecrystals.com/carbon-footprint-sustainability/
      verification: self_declared
      reviewed_on: 2027-01-09

- slug: nineteen48
  name: Nineteen48
  kind: shop
  summary: Cut gems, and a Moyo Gems partner
  description: >-
    A British supplier of cut gemstones to jewellers, and a founding partner of Moyo Gems, which
    brings stones from women miners in Tanzania and Kenya to market.
  website_url: https://www.nineteen48.com
  crystals: []
  claims:
    - practice: ethical_sourcing
      statement: >-
        Said in 2021 that miners receive 95% of the price paid at Moyo market days, and that at
        least 10% of each Moyo gem's sale price goes back into the programme.
      source_url: https://www.nineteen48.com/blog/moyo-gems-project-update-2021
      verification: self_declared
      reviewed_on: 2027-01-09
    - practice: transparency
      statement: >-
        Says its Moyo gems are tracked from the miner to the market. This covers Moyo stones
        only.
      source_url: https://www.nineteen48.com/nineteen48-moyo-gems-material
      verification: self_declared
      reviewed_on: 2027-01-09

- slug: pine-leaf-crystals
  name: Pine Leaf Crystals Co.
  kind: shop
  summary: Spells out its sourcing terms
  description: >-
    A crystal shop that calls its stock "consciously sourced", notes that the term is
    unregulated, and spells out what it means by it.
  website_url: https://pineleafcrystals.co
  crystals: []
  claims:
    - practice: ethical_sourcing
      statement: >-
        Says it pays suppliers their asking price, avoids taking only their best grades, and
        refuses any supplier or locality linked to child labour.
      source_url: https://pineleafcrystals.co/ethics
      verification: self_declared
      reviewed_on: 2027-01-09
    - practice: sustainability
      statement: >-
        Says it buys from miners and suppliers who follow their country's environmental rules,
        including those on restoring the land.
      source_url: https://pineleafcrystals.co/ethics
      verification: self_declared
      reviewed_on: 2027-01-09

- slug: ron-coleman-mine
  name: Ron Coleman Mine
  kind: mine
  summary: Arkansas quartz, open to visitors
  description: >-
    A working quartz mine at Jessieville, Arkansas. Visitors pay to search the red clay brought
    up from the pit and keep what they find. We have no sourcing statement from it on record.
  website_url: https://colemanquartz.com
  crystals: [clear-quartz]
  claims: []

- slug: the-quirky-pagan
  name: The Quirky Pagan
  kind: shop
  summary: Buys through a few wholesalers
  description: >-
    A British crystal shop that buys through a few long-established wholesalers, and argues that
    crystals should be covered by fair-trade rules.
  website_url: https://www.thequirkypagan.com
  crystals: []
  claims:
    - practice: ethical_sourcing
      statement: >-
        Says its wholesalers regularly visit the mines and polishing factories, and that it has
        twice dropped a supplier over how the operation was run.
      source_url: https://www.thequirkypagan.com/pages/crystal-ethics-ethically-sourced-uk
      verification: self_declared
      reviewed_on: 2027-01-09
    - practice: sustainability
      statement: >-
        Says that worked-out pits are filled in and covered with their original soil.
      source_url: https://www.thequirkypagan.com/pages/crystal-ethics-ethically-sourced-uk
      verification: self_declared
      reviewed_on: 2027-01-09

- slug: wegner-quartz-crystal-mines
  name: Wegner Quartz Crystal Mines
  kind: mine
  summary: Clear and phantom quartz
  description: >-
    Quartz mines near Mount Ida, Arkansas, known for clear points and phantom crystals, where
    the public can dig. The shop also sells stones from other countries, which the claims here
    do not cover.
  website_url: https://wegnercrystalmines.com
  crystals: [clear-quartz, phantom-quartz]
  claims:
    - practice: sustainability
      statement: >-
        A profile on Arkansas's tourism site says the mine restores worked ground and replants
        trees. That is a travel write-up, not an audit.
      source_url: https://www.arkansas.com/blog/post/wegners-crystal-mine/
      verification: self_declared
      reviewed_on: 2027-01-09
    - practice: transparency
      statement: >-
        Its founder says the business has mined its own quartz in the Ouachita Mountains since
        1980.
      source_url: https://www.digmurfreesboro.com/pages/location/?id=75
      verification: self_declared
      reviewed_on: 2027-01-09
