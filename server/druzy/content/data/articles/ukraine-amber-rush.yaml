title: What the amber rush did to Ukraine's forests
kind: industry
source_org: Arnika
source_url: http://english.arnika.org/ukraine/hot-spots/illegal-amber-mining
published_on: 2026-10-20
cover_crystal: amber
body: |
  Amber is the resin of forests that died millions of years ago. In north-western Ukraine, digging for it has damaged the forests that stand there now.

  ## Four tonnes in 150

  In 2017 the environmental group [Arnika](http://english.arnika.org/ukraine/hot-spots/illegal-amber-mining) estimated that about 150 tonnes of amber were being dug in Ukraine each year, and that **only four were legal**. Armed gangs controlled access to the diggings.

  An [analysis by the research institute OSW](https://osw.waw.pl/en/publikacje/osw-commentary/2017-05-08/amber-rush-ukraine?page=0) in the same year gave similar figures. It described soaring prices driven by demand in Asia, widespread corruption and great stretches of degraded forest.

  ## Why the damage is so severe

  The method is crude. As [Bloomberg Businessweek reported in 2016](https://www.pressreader.com/australia/bloomberg-businessweek-asia/20160428/282394103640768), miners pump water several metres into the ground to wash the amber loose. What remains is a field of mud-filled craters and broken trees.

  Cases are still coming to light. In May 2025 prosecutors [put the environmental damage](https://unn.ua/en/news/an-illegal-amber-mining-scheme-has-been-exposed-in-rivne-region-the-environment-has-suffered-losses-of-uah-350-million) from a single illegal operation in the Rivne region at more than 350 million hryvnias. Ukrainian amber also appears in the US Department of Labor's 2023 data on goods produced with child labour.

  ## Reading the numbers with care

  Nobody keeps accounts for an illegal trade, so the tonnages are estimates, and other estimates from the period run higher. They are also about a decade old and should not be read as today's legal share. Licensed mining exists in Ukraine, and these reports are no judgement on a producer who can show a permit.

  ## What you can do

  - Ask for the country where the amber was dug, as well as the one where the jewellery was made.
  - If the label says only "Baltic", ask the seller to be more exact.
  - For Ukrainian amber, ask which licensed producer supplied it and how the land is restored.
  - Consider vintage beads and brooches, which need no new digging.
