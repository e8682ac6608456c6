- slug: sample-quartz-mine
  name: Sample Quartz Mine
  kind: mine
  summary: Digs its own stones
  description: >-
    An invented vendor. A family pit that sells what it digs, washed and otherwise untouched.
  website_url: https://example.com/sample-quartz-mine
  crystals: [
    amethyst, clear-quartz, citrine, smoky-quartz, rose-quartz, ametrine, rutilated-quartz,
    herkimer-diamond, spirit-quartz, strawberry-quartz, tourmalinated-quartz
    ]
  claims:
    - practice: sustainability
      statement: >-
        An inspector's report confirms that finished pits are refilled and replanted.
      source_url: https://example.com/sample-quartz-mine/audit
      verification: independently_checked
      reviewed_on: 2026-12-03
    - practice: transparency
      statement: >-
        Says each piece is labelled with its pit and the month it was dug.
      source_url: https://example.com/sample-quartz-mine/sourcing
      verification: self_declared
      reviewed_on: 2026-12-03

- slug: sample-lapidary
  name: Sample Lapidary
  kind: creator
  summary: Names the mine and the cutter
  description: >-
    An invented vendor. A two-person workshop that slices, tumbles and polishes agates and
    jaspers.
  website_url: https://example.com/sample-lapidary
  crystals: [
    agate, blue-lace-agate, moss-agate, crazy-lace-agate, flower-agate, carnelian, red-jasper,
    ocean-jasper, picture-jasper, mookaite, bloodstone, tigers-eye
    ]
  claims:
    - practice: ethical_sourcing
      statement: >-
        A safety audit found that all cutting is done wet, which keeps silica dust out of the
        air.
      source_url: https://example.com/sample-lapidary/audit
      verification: independently_checked
      reviewed_on: 2026-12-04
    - practice: transparency
      statement: >-
        Says every stone comes with the names of its mine and its cutter.
      source_url: https://example.com/sample-lapidary/sourcing
      verification: self_declared
      reviewed_on: 2026-12-04

- slug: sample-gem-house
  name: Sample Gem House
  kind: shop
  summary: Tracks each gem to market
  description: >-
    An invented vendor. A dealer in rough and cut gems, bought from miners' cooperatives.
  website_url: https://example.com/sample-gem-house
  crystals: [
    garnet, aquamarine, peridot, emerald, ruby, sapphire, topaz, tanzanite, morganite, kunzite,
    amethyst, citrine
    ]
  claims:
    - practice: ethical_sourcing
      statement: >-
        An outside audit of its three cooperatives found fair pay and no child labour.
      source_url: https://example.com/sample-gem-house/audit
      verification: independently_checked
      reviewed_on: 2026-12-05
    - practice: sustainability
      statement: >-
        Says its partners dig by hand and stay out of protected land.
      source_url: https://example.com/sample-gem-house/sourcing
      verification: self_declared
      reviewed_on: 2026-12-05
    - practice: transparency
      statement: >-
        An auditor traced a random set of its parcels back to their mines.
      source_url: https://example.com/sample-gem-house/audit
      verification: independently_checked
      reviewed_on: 2026-12-05

- slug: sample-copper-cooperative
  name: Sample Copper Cooperative
  kind: mine
  summary: Owned by its miners
  description: >-
    An invented vendor. Forty miners who share one licence and sell the blue and green minerals
    of a copper deposit.
  website_url: https://example.com/sample-copper-cooperative
  crystals: [
    malachite, azurite, chrysocolla, turquoise, bornite, pyrite
    ]
  claims:
    - practice: ethical_sourcing
      statement: >-
        Says members share the profits equally and that nobody under 18 works on the site.
      source_url: https://example.com/sample-copper-cooperative/sourcing
      verification: self_declared
      reviewed_on: 2026-12-06
    - practice: sustainability
      statement: >-
        Says waste water is settled and reused, not released into the river.
      source_url: https://example.com/sample-copper-cooperative/sourcing
      verification: self_declared
      reviewed_on: 2026-12-06

- slug: sample-moon-jewellery
  name: Sample Moon Jewellery
  kind: creator
  summary: Rings in recycled silver
  description: >-
    An invented vendor. A silversmith who sets stones that flash and glow.
  website_url: https://example.com/sample-moon-jewellery
  crystals: [
    moonstone, rainbow-moonstone, labradorite, sunstone, opal, larimar, amber, iolite,
    rose-quartz, lapis-lazuli
    ]
  claims:
    - practice: sustainability
      statement: >-
        Says all its silver is recycled and its packaging has no plastic.
      source_url: https://example.com/sample-moon-jewellery/sourcing
      verification: self_declared
      reviewed_on: 2026-12-07

- slug: sample-tumble-shop
  name: Sample Tumble Shop
  kind: shop
  summary: Pocket stones by the handful
  description: >-
    An invented vendor. A market stall of tumbled stones for new collectors.
  website_url: https://example.com/sample-tumble-shop
  crystals: [
    amethyst, rose-quartz, green-aventurine, amazonite, sodalite, hematite, howlite, unakite,
    rhodonite, dalmatian-jasper, kambaba-jasper, black-onyx, bronzite, tigers-eye
    ]
  claims:
    - practice: ethical_sourcing
      statement: >-
        Says it visits each polishing workshop once a year and pays before delivery.
      source_url: https://example.com/sample-tumble-shop/sourcing
      verification: self_declared
      reviewed_on: 2026-12-08

- slug: sample-old-collections
  name: Sample Old Collections
  kind: shop
  summary: Specimens with a past
  description: >-
    An invented vendor. It rehomes specimens from estates, with their original labels.
  website_url: https://example.com/sample-old-collections
  crystals: [
    fluorite, calcite, celestite, apophyllite, aragonite, vanadinite, scolecite, rhodochrosite,
    apatite, kyanite, pyrite, malachite
    ]
  claims:
    - practice: sustainability
      statement: >-
        Says it sells only second-hand specimens, so nothing new is mined.
      source_url: https://example.com/sample-old-collections/sourcing
      verification: self_declared
      reviewed_on: 2026-12-09
    - practice: transparency
      statement: >-
        Says it lists each specimen's earlier owners where it knows them.
      source_url: https://example.com/sample-old-collections/sourcing
      verification: self_declared
      reviewed_on: 2026-12-09

- slug: sample-tourmaline-claim
  name: Sample Tourmaline Claim
  kind: mine
  summary: One hillside, dug by hand
  description: >-
    An invented vendor. A small pegmatite claim that opens to visitors in summer.
  website_url: https://example.com/sample-tourmaline-claim
  crystals: [
    black-tourmaline, pink-tourmaline, watermelon-tourmaline, lepidolite, smoky-quartz, fuchsite
    ]
  claims:
    - practice: transparency
      statement: >-
        Says it posts a photo of each pocket on the day it is opened.
      source_url: https://example.com/sample-tourmaline-claim/sourcing
      verification: self_declared
      reviewed_on: 2025-09-15

- slug: sample-carving-studio
  name: Sample Carving Studio
  kind: creator
  summary: Bowls, palm stones and figures
  description: >-
    An invented vendor. A carver who works from offcuts and river boulders.
  website_url: https://example.com/sample-carving-studio
  crystals: [
    jade, serpentine, lapis-lazuli, selenite, orange-calcite, blue-calcite, ruby-in-zoisite,
    septarian, petrified-wood, angelite
    ]
  claims:
    - practice: ethical_sourcing
      statement: >-
        Says it buys no stone from regions where mining funds armed groups.
      source_url: https://example.com/sample-carving-studio/sourcing
      verification: self_declared
      reviewed_on: 2026-12-11
    - practice: sustainability
      statement: >-
        Says most of its rough is offcuts from a building-stone quarry.
      source_url: https://example.com/sample-carving-studio/sourcing
      verification: self_declared
      reviewed_on: 2026-12-11
    - practice: transparency
      statement: >-
        Says each carving's card names the quarry or river.
      source_url: https://example.com/sample-carving-studio/sourcing
      verification: self_declared
      reviewed_on: 2026-12-11

- slug: sample-desert-finds
  name: Sample Desert Finds
  kind: mine
  summary: Gathered from the surface
  description: >-
    An invented vendor. A couple who collect on their own claims, with no machinery.
  website_url: https://example.com/sample-desert-finds
  crystals: [
    obsidian, snowflake-obsidian, mahogany-obsidian, desert-rose, selenite, blue-chalcedony,
    chrysoprase
    ]
  claims:
    - practice: sustainability
      statement: >-
        Says it takes only loose stones and digs no pits.
      source_url: https://example.com/sample-desert-finds/sourcing
      verification: self_declared
      reviewed_on: 2025-09-15

- slug: sample-rare-stones
  name: Sample Rare Stones
  kind: shop
  summary: Stones from a single place
  description: >-
    An invented vendor. A specialist in stones that are found in only one or two regions.
  website_url: https://example.com/sample-rare-stones
  crystals: [
    moldavite, charoite, sugilite, seraphinite, pietersite, shungite, prehnite, larimar
    ]
  claims:
    - practice: ethical_sourcing
      statement: >-
        Says it buys only from licensed diggers.
      source_url: https://example.com/sample-rare-stones/sourcing
      verification: self_declared
      reviewed_on: 2026-12-13
    - practice: transparency
      statement: >-
        Says it shows the export papers for any stone on request.
      source_url: https://example.com/sample-rare-stones/sourcing
      verification: self_declared
      reviewed_on: 2026-12-13

- slug: sample-gift-shop
  name: Sample Gift Shop
  kind: shop
  summary: Bright and made by people
  description: >-
    An invented vendor. It sells glass, coated and lab-grown pieces, and makes no sourcing
    claim.
  website_url: https://example.com/sample-gift-shop
  crystals: [
    opalite, goldstone, aura-quartz, bismuth
    ]
  claims: []
