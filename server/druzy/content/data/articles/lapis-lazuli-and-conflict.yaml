title: Lapis lazuli and the price of blue
kind: industry
source_org: Global Witness
source_url: https://www.globalwitness.org/en/all-countries-and-regions/afghanistan/
published_on: 2026-12-15
cover_crystal: lapis-lazuli
body: |
  The world's main source of lapis lazuli lies in the mountains of Badakhshan, in north-eastern Afghanistan. If you own a piece and don't know its origin, that is the likeliest answer.

  ## What investigators found

  In June 2016 the non-profit Global Witness published the results of a two-year investigation, [War in the Treasury of the People](https://business-humanrights.org/en/latest-news/full-report-war-in-the-treasury-of-the-people-afghanistan-lapis-lazuli-and-the-battle-for-mineral-wealth/). It estimated that the Taliban and other armed groups were taking **up to US$20 million a year** from the lapis mines.

  The report argued that a resource which could have paid for development had become something to fight over. Money went to insurgents and local strongmen, while ordinary Afghans saw very little of it. The investigation looked at the province's tourmaline too.

  Lapis was not an isolated case. In 2018 the organisation [documented links between the Taliban and talc](https://www.globalwitness.org/en/all-countries-and-regions/afghanistan/) from the east of the country, and estimated that about 80% of that talc went to the United States and the European Union.

  ## What the figure doesn't cover

  The estimate describes the years before the Taliban took control of the country in 2021. It is not a measure of who profits today, and it can't tell you the history of a particular bead or carving. Stones can sit in a dealer's stock for many years before they are sold.

  Sellers have drawn their own conclusions. Beyond Bohemian, for one, [says it refuses Afghan lapis](https://beyondbohemian.com/ethical-sourcing-criteria) altogether.

  ## What you can do

  - **Ask where and when it was mined.** The country it was carved in or shipped from is a different question.
  - **Ask for evidence of "old stock".** A dated label or receipt is worth more than the phrase.
  - **Look at other sources.** Lapis is also found in Chile. Ask the same questions about it.
  - **Keep what you have.** Throwing a stone away helps no miner. Record what you know, and put the effort into your next purchase.
