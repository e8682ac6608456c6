title: What museums know about hazardous minerals
kind: industry
source_org: Natural Sciences Collections Association
source_url: https://www.natsca.org/article/112
published_on: 2026-10-13
cover_crystal: cinnabar
body: |
  Some of the loveliest minerals are compounds of lead, mercury or uranium. Museums keep them by knowing which is which and handling them accordingly, and their habits are worth borrowing.

  ## The groups to know

  [Guidance published by the Natural Sciences Collections Association](https://www.natsca.org/article/112) covers radioactive minerals, asbestos-like fibrous minerals, and those containing **arsenic, mercury, lead or antimony**.

  Two that often turn up in shops are galena, with its silvery cubes, and scarlet cinnabar. The first contains lead and the second mercury. [Advice shared by a retired Smithsonian industrial hygienist](https://mailman.yale.edu/pipermail/nhcoll-l/2015-September/008792.html) comes down to three habits: wear gloves, wash your hands and avoid dust.

  ## Radioactive specimens are different

  Uraninite, torbernite and autunite are uranium minerals. As [one museum curator explains](http://collectionsconversations.wordpress.com/2013/05/07/mineral-hazards/), they are radioactive and also release radon gas. Gloves don't deal with either problem. Their bright greens and yellows can be tempting, but these are specimens for people with the knowledge and the storage to keep them.

  ## What this summary leaves out

  We have drawn on the abstract of the Association's paper and on informal advice from museum professionals. It is not a complete list, and **a mineral's absence here does not mean it is safe**. A specimen can also carry more than one mineral, including some that aren't on its label.

  Be cautious with the lists of "toxic crystals" passed around online, too. Some contain basic errors of chemistry.

  ## What you can do

  - Ask for the mineral name before you buy, since a trade name can hide the composition.
  - Treat an unidentified, powdery or fibrous specimen as a possible hazard.
  - Keep hazardous pieces in closed, labelled boxes, away from children, pets and food.
  - Never lick, grind or heat a specimen, or put one in drinking water.
  - If you inherit something that may be radioactive, ask your national radiation protection body for advice.
