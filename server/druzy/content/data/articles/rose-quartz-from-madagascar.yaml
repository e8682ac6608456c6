title: The people who dig Madagascar's rose quartz
kind: industry
source_org: The Guardian, via Longreads
source_url: https://longreads.com/2019/09/25/your-healing-crystals-are-part-of-the-capitalist-exploitation-machine/
published_on: 2026-11-17
cover_crystal: rose-quartz
body: |
  Rose quartz is many people's first crystal. It is inexpensive, easy to find and linked by tradition with love. That made it an uncomfortable subject for one of the best-known investigations into the crystal trade.

  ## What the reporting found

  In 2019 the journalist Tess McClure reported from Madagascar for the Guardian. Her investigation, [excerpted by Longreads](https://longreads.com/2019/09/25/your-healing-crystals-are-part-of-the-capitalist-exploitation-machine/), described **unregulated pits at risk of collapse, low pay and child labour**. One miner's sons had started the work at about 14.

  The subject has not gone away. On 10 February 2025 the Dutch consumer programme Radar covered conditions in mining and processing, according to [a Dutch crystal website's account](https://stapelvanstenen.nl/en/?p=239927) of the broadcast.

  Separately, the US Department of Labor's 2023 data lists two other minerals from Madagascar, mica and sapphires, as produced with child labour. Rose quartz is not named in that data.

  ## What it doesn't show

  Reporting of this kind records what happened in the places a journalist visited. It is not a survey of every mine, and it gives us no way to work out what share of the rose quartz in shops was dug in those conditions. Our summary also relies on other people's accounts of the article and the programme.

  Nothing about the stone itself will settle the matter. A deep colour and a good polish say nothing about the pit, and a high price is no proof that more money reached the person who dug it.

  ## What you can do

  - **Go one step past the country.** Ask for the mine or district, and how many traders stand between it and the shop.
  - **Ask who has been there.** Find out when they went, and what they saw of safety and the workers' ages.
  - **Ask about polishing.** A carved heart has been through a workshop as well as a mine.
  - **Buy fewer pieces**, from the sellers who give you real answers.
