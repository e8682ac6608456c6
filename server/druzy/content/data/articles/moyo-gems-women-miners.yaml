title: "Moyo Gems: knowing the woman who found your stone"
kind: industry
source_org: Moyo Gems
source_url: https://moyogems.com/faqs
published_on: 2026-12-29
cover_crystal: garnet
body: |
  Most coloured stones lose their history within a few sales. A programme in East Africa set out to keep the miner attached to the gem, and to pay her better for it.

  ## How it began

  [Moyo Gems](https://moyogems.com/faqs) was launched in 2019 by the non-profit Pact, the Tanzanian Women Miners' Association and a small group of gem traders. It started in the Tanga region of Tanzania and later reached Kenya. Its miners find sapphire, garnet, tourmaline, citrine and amethyst.

  The programme offers two things: training, including how to mine more safely and judge what a stone is worth, and a route to international buyers.

  ## Market day

  Miners bring their finds to organised market days and sell to the programme's traders. From there the stones are tracked through export and cutting.

  Nineteen48, one of the founding traders, [said in 2021](https://www.nineteen48.com/blog/moyo-gems-project-update-2021) that **95% of the money from these sales goes to the miner**, and the other 5% to the broker who assists her. That is a share of the price of the rough stone, not of a finished ring.

  By August 2022, [National Jeweler reported](https://nationaljeweler.com/articles/11176-q-a-moyo-gems-celebrates-3-years-and-many-milestones), about 700 miners were taking part.

  ## Keeping it in proportion

  These figures come from the programme's own partners rather than an independent audit, and they are several years old. Seven hundred miners is a small part of a worldwide trade. The stones also go mainly to jewellers, so you are more likely to meet one faceted than in a bowl of tumbled pieces.

  Even so, it is a useful example to have in mind when someone tells you that tracing a coloured stone can't be done.

  ## What you can do

  - If you are commissioning jewellery, ask the maker whether they can obtain a Moyo stone.
  - Ask for the record that follows the gem, and keep it with your receipt.
  - Check that the claim applies to your stone. A trader's other stock may come from elsewhere.
  - To help without buying a stone, read about [Gem Legacy](https://gemlegacy.org/our-initiatives/), a separate non-profit that funds schooling, meals, faceting training and equipment in East African gem communities.
