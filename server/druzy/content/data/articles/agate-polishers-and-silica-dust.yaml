title: The dust behind polished agate
kind: industry
source_org: Lung India
source_url: http://pubmedcentralcanada.ca/pmcc/articles/PMC2988173/
published_on: 2026-11-03
cover_crystal: agate
body: |
  Questions about ethical crystals usually stop at the mine. Some of the clearest evidence of harm comes from the next stage, where rough stone is ground into beads and ornaments.

  ## A study from Khambhat

  Khambhat, in the Indian state of Gujarat, is a centre of agate working. Agate is a form of silica, and grinding it throws off a fine dust. Breathing that dust can cause silicosis, a permanent scarring of the lungs.

  In [a study published in Lung India in 2010](http://pubmedcentralcanada.ca/pmcc/articles/PMC2988173/), X-rays confirmed silicosis in **85 of 123 agate workers**, or 69%. All of those examined were already suspected of having the disease, so this is not the rate among agate workers in general. It is still 85 people in one trade with damaged lungs.

  ## The dust doesn't stay at the wheel

  Much of the grinding has been done in people's homes. [An account of a 2003 study in Gujarat](https://www.ncbi.nlm.nih.gov/books/NBK11750/box/A8996/?report=objectonly) put the number exposed at 15,000 grinders and another 60,000 workers, relatives and neighbours.

  The same account holds the hopeful part. Dust controls tried in the workshops were **93% effective**. Much of this exposure can be prevented with the right equipment.

  ## What we don't know

  Both studies are old, and neither tells us how many workshops use dust controls today. They describe one region, so they can't be applied to every polished stone.

  The danger they describe comes from breathing dust during grinding. A finished agate on your shelf does not expose you to it.

  ## What you can do

  - Ask where a stone was **cut and polished**, as well as where it was mined.
  - Ask whether the workshop grinds wet or extracts its dust, and whether the seller has seen this.
  - Choose a natural, unpolished piece when nobody can tell you.
  - If you shape stones yourself, never grind or sand them dry.
