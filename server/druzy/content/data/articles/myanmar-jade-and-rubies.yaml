title: Who profits from Myanmar's jade and rubies?
kind: industry
source_org: Global Witness
source_url: https://doczz.net/doc/3212584/lords-of-jade---global-witness
published_on: 2026-10-06
cover_crystal: jadeite
body: |
  On a dealer's label, "Burmese" is meant as praise. Research by the non-profit Global Witness gives a buyer good reason to stop at that word and ask more.

  ## Jade from Hpakant

  Its December 2015 report, [Lords of Jade](https://doczz.net/doc/3212584/lords-of-jade---global-witness), tied mining firms in the Hpakant region to generals, army companies and drug lords, with opaque company structures hiding who owned what.

  It also described waste piled into enormous dumps with little thought for the people below. On 21 November 2015 one of them collapsed, killing **more than 100 jade pickers** who lived in a makeshift settlement nearby.

  ## Rubies after the coup

  In December 2021, months after the military seized power, Global Witness published [Conflict Rubies](https://fdokumen.com/documents/conflict-rubies-global-witness.html). It argues that luxury jewellers risk funding the military's abuses through the gems they buy.

  Governments have raised concerns as well. In April 2021 the United States [was reported to have sanctioned](https://www.terrorismwatch.org/2021/04/us-sanctions-on-myanmar-gems-target-key.html) Myanma Gems Enterprise, the body that oversees the country's gem trade. The US Department of Labor's 2023 data lists both jade and rubies from Myanmar for child labour and forced labour.

  ## The limits of this summary

  We have drawn on the opening pages of the jade report and the title and contents of the ruby report, and both links lead to copies hosted by other sites. The findings concern Myanmar, and say nothing about jade or ruby mined elsewhere. Sanctions change and differ between countries, so check your government's current guidance before importing.

  ## What you can do

  - Ask whether a piece of jade is jadeite or nephrite, and where the rough was mined. Where it was carved is a separate matter.
  - Remember that Burma and Myanmar are the same country.
  - If a ruby is described as old stock, ask for dated paperwork.
  - When a seller can't give an origin, consider a stone whose source is documented.
