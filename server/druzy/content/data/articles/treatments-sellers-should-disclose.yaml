title: "Heated, dyed or filled: what sellers should tell you"
kind: industry
source_org: US Federal Trade Commission
source_url: https://www.ftc.gov/news-events/news/press-releases/2000/12/ftc-amends-its-guides-jewelry-industry
published_on: 2026-11-24
cover_crystal: citrine
body: |
  A great many stones are improved between the ground and the shop. There is nothing wrong with owning one, provided you knew what you were paying for and how to look after it.

  ## Three reasons to speak up

  In the United States, the Federal Trade Commission's Jewelry Guides set out how gems should be described. Under [amendments announced in December 2000](https://www.ftc.gov/news-events/news/press-releases/2000/12/ftc-amends-its-guides-jewelry-industry), a seller should disclose a treatment when:

  - it is **not permanent**
  - it means the stone needs **special care**
  - it **significantly affects the stone's value**

  The third test was the new one. It covers treatments that last for ever and need no care, but would change what a buyer was prepared to pay.

  [The wording that took effect in 2001](http://www.themelis.com/Disclosure.htm) applies at every level of the trade. Where you can buy without seeing the piece, as you do online, the disclosure belongs in the advertisement or product description.

  ## Treatments you are likely to meet

  [A trade guide to treatments](http://www.seabgem.com/GemstonesTreatments.html) says that citrine, aquamarine and carnelian are usually heated, that agate and black onyx are routinely dyed, and that emerald is usually oiled or filled with resin. Jadeite sold as "B jade" has been [bleached and impregnated with resin](http://pierresdecharme.com/en/treatment-page-pierres-de-charme).

  ## The limits

  The Guides are American and are written for the jewellery trade. Other countries have their own consumer rules. They were [revised in 2018](https://thefederalregister.org/83-FR/40665), and our summary rests on the earlier wording, so it is no substitute for legal advice. The examples come from trade pages rather than laboratories, and describe what is common, not what happened to your stone.

  ## What you can do

  - Ask directly: "Has this been heated, dyed, coated, irradiated or filled?"
  - Don't take "real" or "genuine" to mean untreated.
  - Have the answer written on the receipt, along with any care advice.
  - For a costly gem, ask for an independent laboratory report. A photo can't establish that a stone is untreated.
