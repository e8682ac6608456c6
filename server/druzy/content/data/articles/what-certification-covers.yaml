title: Three sourcing labels, and what each covers
kind: industry
source_org: Initiative for Responsible Mining Assurance
source_url: https://responsiblemining.net/what-we-do/certification/
published_on: 2026-09-15
cover_crystal: gold
body: |
  There is no fair-trade seal for crystals, but you may meet logos from the neighbouring worlds of mining and jewellery. Each means something. The skill lies in noticing exactly what was checked.

  ## IRMA: one large mine at a time

  The [Initiative for Responsible Mining Assurance](https://responsiblemining.net/what-we-do/certification/) has industrial-scale mines audited independently. Results fall into four levels: Transparency, 50, 75 and 100.

  An audit applies to **a mine site, not a company**. A business with one assessed mine can't extend the result to its others. And because the scheme is for industrial operations, a small hand-dug crystal pit is outside its scope.

  ## The Responsible Jewellery Council: a business

  The Council's commercial members must pass a third-party audit. According to [a trade account of its 2019 code](https://plumbclub.com/?p=24907), the coloured stones covered at that point were **ruby, sapphire and emerald only**. We have not reviewed later editions, so check the present scope.

  The scheme has had its critics. In 2018, 20 campaign groups and trade unions [were reported to have asked](https://theseptemberstandard.com/report-jewellery-group-should-raise-bar-for-supply-chains/) the Council to strengthen its standard.

  ## Fairmined: the gold

  Fairmined, promoted by the Alliance for Responsible Mining, certifies gold from artisanal and small-scale mines. [The description we read](http://ethicalmetalsmiths.org/info-library/news/know-your-gold-know-your-imapct/), from Ethical Metalsmiths, mentions no stones. A ring can be made of Fairmined gold and hold an amethyst of unknown origin.

  ## No logo is not a verdict

  A family selling quartz from its own land may have no scheme that it could join. In that case a named place, photographs and a willingness to answer questions are the evidence available.

  ## What you can do

  - Ask whether the label covers the **mine, the business, the metal or the stone**.
  - Look the certificate up on the scheme's own website, and check its date.
  - For jewellery, ask about the setting and the gem separately.
  - To find a maker, try the database of jewellers kept by [Ethical Metalsmiths](https://www.ethicalmetalsmiths.com/about-us).
