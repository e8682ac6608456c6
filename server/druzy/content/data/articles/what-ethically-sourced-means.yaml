title: What “ethically sourced” does and doesn't tell you
kind: industry
source_org: Gemological Institute of America
source_url: https://www.gia.edu/gems-gemology/summer-2016-color-responsibility-ethical-issues-solutions-colored-gemstones
published_on: 2027-01-06
cover_crystal: amethyst
body: |
  You will find the words on shop windows, market stalls and the little card tucked into the parcel. They sound like a standard that someone has checked. For crystals, they are a seller's own description.

  ## A trade too scattered to see whole

  In 2016, Gems & Gemology, the journal of the Gemological Institute of America, published [a review of ethics in coloured stones](https://www.gia.edu/gems-gemology/summer-2016-color-responsibility-ethical-issues-solutions-colored-gemstones) by Jennifer-Lynn Archuleta. It described mining and processing spread over **47 countries on six continents**, largely unregulated.

  Its central finding was that the industry as a whole had not built a responsible chain from mine to market that could be verified, and that both workers and landscapes bear the cost.

  ## Sellers say so too

  Some of the plainest warnings come from crystal shops. [Beyond Bohemian](http://beyondbohemian.com/ethical-sourcing-definition) points out that the phrase has no agreed criteria and no auditor, so every business writes its own definition. [Moonrise Crystals](https://moonrisecrystals.com/ethical-crystals-hard-to-find/) makes a similar point.

  Two shops can therefore use the same words for very different things. One may know the family who dug the stone. The other may be repeating what a wholesaler said.

  ## What the review can't tell us

  It dates from 2016 and is chiefly about gems for jewellery, rather than tumbled stones and clusters. It also describes an industry, so it neither clears nor condemns any one seller. Individual traceable chains can exist inside a trade that is mostly untraced.

  ## What you can do

  - **Ask what the words mean here.** A written definition is a better sign than a slogan.
  - **Ask about one stone.** Which mine or district did it come from, and where was it polished?
  - **Ask how they know.** A visit, a document and a supplier's assurance are different kinds of evidence.
  - **Welcome "I don't know".** A seller who admits the gaps makes their other answers easier to weigh.
